// Each test breaks the server during a request. The app is never relaunched.
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { queryDatabase } from '../dev/stack/database';
import { listServerScanIds, MAYA, syncPhone } from './support/account';
import { confirmRow, getButton } from './support/controls';
import { setBreakpoint, startStoreOutage } from './support/faults';
import { expect, test } from './support/fixtures';
import { addFaceScan } from './support/history';

/** Longer than the app's longest backoff. */
const RETRY_OPTIONS = { timeout: 60_000 };

async function killServerAt(stack, breakpoint) {
  await breakpoint.waitUntilReached();
  await stack.server.stop('SIGKILL');
  await breakpoint.release();
}

/** Expires the unattached uploads, sweeps, and expects objects for exactly `keys`. */
async function expectObjectsAfterSweep(stack, keys) {
  await queryDatabase(
    stack.databaseUrl,
    'UPDATE media SET expires_at = now() WHERE expires_at IS NOT NULL'
  );
  await stack.server.runSubcommand('sweep');
  const entries = await readdir(stack.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  const storedKeys = entries
    .filter(entry => entry.isFile())
    .map(entry => path.basename(entry.name, '.jpg'));
  expect(storedKeys.sort()).toEqual([...keys].sort());
}

/** Expects that the phone's one scan reaches the server once, with one photo. */
async function expectScanSyncedOnce(phone, stack, session) {
  await expect
    .poll(phone.listRecords, RETRY_OPTIONS)
    .toMatchObject([{ syncStatus: 'synced' }]);
  const [scan] = await phone.listRecords();
  expect(await listServerScanIds(stack, session)).toEqual([scan.id]);
  await expectObjectsAfterSweep(stack, [scan.photoKey]);
}

for (const [request, event] of [
  ['its photo upload', 'UPDATE ON media'],
  ['its creation', 'INSERT ON scans'],
]) {
  test(`a scan syncs once after the server is killed during ${request}`, async ({
    phone,
    stack,
  }) => {
    const session = await phone.signIn(MAYA);
    const breakpoint = await setBreakpoint(stack, event);
    await addFaceScan(phone);

    await killServerAt(stack, breakpoint);
    await stack.server.start();

    await expectScanSyncedOnce(phone, stack, session);
  });
}

test('a scan syncs once after the database connections are dropped', async ({
  phone,
  stack,
}) => {
  const session = await phone.signIn(MAYA);
  const breakpoint = await setBreakpoint(stack, 'INSERT ON scans');
  await addFaceScan(phone);
  await breakpoint.waitUntilReached();

  await breakpoint.terminateOtherConnections();
  await breakpoint.release();

  await expectScanSyncedOnce(phone, stack, session);
});

test('a scan syncs once after the media store was unwritable', async ({
  phone,
  stack,
}) => {
  const session = await phone.signIn(MAYA);
  const endOutage = await startStoreOutage(stack);
  const refusal = phone.page.waitForResponse(
    response => response.status() === 503
  );
  await addFaceScan(phone);
  await refusal;

  await endOutage();

  await expectScanSyncedOnce(phone, stack, session);
});

test('a share that the server dies in reports it, and a second press gives one post', async ({
  phone,
  stack,
}) => {
  const { page, t } = phone;
  const { token } = await phone.signIn(MAYA);
  const { id } = await addFaceScan(phone);
  await phone.launch(`/scan/${id}`);
  await getButton(phone, 'share.action').click();
  await page.getByRole('checkbox', { name: t('share.consent') }).click();
  await page.getByRole('checkbox', { name: t('community.isAdult') }).click();
  const breakpoint = await setBreakpoint(stack, 'INSERT ON posts');
  await getButton(phone, 'share.confirm').click();

  await killServerAt(stack, breakpoint);
  await expect(page.getByText(t('auth.errors.unreachable'))).toBeVisible();
  await stack.server.start();
  await getButton(phone, 'share.confirm').click();

  await expect(page.getByText(t('share.done'))).toBeVisible();
  const { posts } = await stack.request('GET', '/me/posts', { token });
  expect(posts).toHaveLength(1);
  const [{ photoKey }] = await phone.listRecords();
  const [{ imageKey, thumbnailKey }] = posts;
  await expectObjectsAfterSweep(stack, [photoKey, imageKey, thumbnailKey]);
});

test('an account deletion completes after the server is killed during it', async ({
  phone,
  stack,
}) => {
  await phone.launch('/profile');
  await phone.signIn(MAYA);
  await addFaceScan(phone);
  await syncPhone(phone);
  const breakpoint = await setBreakpoint(stack, 'DELETE ON users');
  await confirmRow(
    phone,
    'profile.deleteAccount.label',
    'profile.deleteAccount.confirm'
  );

  await killServerAt(stack, breakpoint);
  await stack.server.start();

  await expect(
    phone.page.getByText(phone.t('profile.deleteAccount.done'))
  ).toBeVisible(RETRY_OPTIONS);
  expect(await phone.listRecords()).toEqual([]);
  await expectObjectsAfterSweep(stack, []);
});
