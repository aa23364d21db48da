import {
  addLikes,
  createAuthor,
  createMember,
  optInToTwins,
  saveFaceScan,
  shareScan,
} from '../../dev/seed/members';
import { getButton } from './controls';

/** Signs `phone` in to an existing session and launches it on `route`. */
export async function launchAs(phone, { token, user }, route) {
  await phone.beginSession({ token, user });
  await phone.launch(route);
}

/** Launches `phone` on `route` as a new member, and returns the session. */
export async function launchAsMember(phone, stack, route, role) {
  const session = await createMember(stack, 'Viewer', role);
  await launchAs(phone, session, route);
  return session;
}

/** Runs `openScreen`, and waits until the server has accepted the phone's socket. */
export async function openWithSocket({ context, page }, openScreen) {
  await context.addInitScript(() => {
    globalThis.WebSocket = class extends WebSocket {
      constructor(...args) {
        super(...args);
        this.addEventListener('open', () => (globalThis.isSocketOpen = true));
      }
    };
  });
  await openScreen();
  await page.waitForFunction(() => globalThis.isSocketOpen);
}

/** Ticks the consent `consentKey` and the age confirmation. */
export async function giveConsent({ page, t }, consentKey) {
  for (const key of [consentKey, 'community.isAdult']) {
    await page.getByRole('checkbox', { name: t(key) }).click();
  }
}

export const getPostCards = ({ page }) => page.getByTestId('post-card');

/** Opens the menu of the feed's post by `name`. */
export function openPostMenu({ page, t }, name) {
  return page
    .getByRole('button', { name: t('stars.optionsLabel', { name }) })
    .click();
}

/** Reports the feed's post by `name` as offensive. */
export async function reportPost(phone, name) {
  await openPostMenu(phone, name);
  for (const key of ['report.action', 'report.reasons.offensive']) {
    await getButton(phone, key).click();
  }
}

/**
 * Gives `session` a post, a twin profile, and a like and a report on the post
 * of a new author, who is returned.
 */
export async function addCommunityActivity(stack, session) {
  const scan = await saveFaceScan(stack, session);
  await shareScan(stack, session, scan);
  await optInToTwins(stack, session, scan);
  const author = await createAuthor(stack, 'Noor');
  await addLikes(stack, author.post.id, [session]);
  await stack.request('POST', `/stars/${author.post.id}/report`, {
    token: session.token,
    body: { reason: 'other' },
  });
  return author;
}
