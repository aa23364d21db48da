import { expect } from '@playwright/test';

import { getButton } from './controls';
import { addFaceScan } from './history';

/** @typedef {Awaited<ReturnType<typeof import('./phone').openPhone>>} Phone */

export const MAYA = { email: 'maya@example.com', displayName: 'Maya' };

/** Submits `email` on the open Sign-in screen. */
export async function submitEmail(phone, email) {
  await phone.page.getByLabel(phone.t('auth.start.emailLabel')).fill(email);
  await getButton(phone, 'auth.start.sendLink').click();
}

/** @returns {{ link: string, code: string }} From the latest e-mail that the server sent. */
export function readSignInEmail(stack) {
  const { text } = stack.mail.messages.at(-1);
  return {
    link: text.match(/http\S+\/auth\/link\S+/)[0],
    code: text.replace(/http\S+/g, '').match(/\b\d{6}\b/)[0],
  };
}

/** Asks for an e-mail on the open Sign-in screen, and returns its link and code. */
export async function requestSignInEmail(phone, stack, email) {
  await submitEmail(phone, email);
  await expect(phone.page.getByText(phone.t('auth.code.title'))).toBeVisible();
  return readSignInEmail(stack);
}

/** Opens the link's page and presses its button, which launches the app anew. */
export async function openSignInLink({ page }, link) {
  await page.goto(link);
  await page.locator('a[href*="sign-in?token="]').click();
}

export function typeCode({ page, t }, code) {
  return page.getByLabel(t('auth.code.label')).fill(code);
}

export async function submitDisplayName(phone, displayName) {
  await phone.page
    .getByRole('textbox', { name: phone.t('profile.displayName') })
    .fill(displayName);
  await getButton(phone, 'common.continue').click();
}

/**
 * Signs in from the open Sign-in screen, through the link in the e-mail that
 * the server sent.
 *
 * @param {Phone} phone
 * @param {object} stack
 * @param {{ email: string, displayName?: string }} account A new account needs `displayName`.
 */
export async function signInByEmail(phone, stack, { email, displayName }) {
  const { link } = await requestSignInEmail(phone, stack, email);
  await openSignInLink(phone, link);
  if (displayName) {
    await submitDisplayName(phone, displayName);
  }
}

/** Resolves when a full sync of `phone` has finished. */
export function syncPhone({ page }) {
  return page.evaluate(() => globalThis.lumelaServices.sync.syncNow());
}

/** @returns {Promise<{ token: string | null, user: object | null }>} */
export function getSession({ page }) {
  return page.evaluate(() =>
    globalThis.lumelaServices.session.store.getState()
  );
}

/** Returns the sorted IDs of the scans that the server holds for a session. */
export async function listServerScanIds(stack, { token }) {
  const { scans } = await stack.request('GET', '/me/export', { token });
  return scans.map(scan => scan.id).sort();
}

/** Signs two phones in to one account that has one synced face scan. */
export async function shareAccount(phone, otherPhone) {
  const session = await phone.signIn(MAYA);
  const scan = await addFaceScan(phone);
  await syncPhone(phone);
  await otherPhone.signIn(MAYA);
  await syncPhone(otherPhone);
  return { session, scan };
}
