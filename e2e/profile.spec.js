import { addReports, createMember, optInToTwins } from '../dev/seed/members';
import {
  getSession,
  listServerScanIds,
  MAYA,
  shareAccount,
  signInByEmail,
  syncPhone,
} from './support/account';
import { addCommunityActivity } from './support/community';
import {
  answerDialog,
  confirmRow,
  getButton,
  pressRow,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { addFaceScan, addNote } from './support/history';
import { listPhotoIds } from './support/storage';

const getStatus = (stack, { token }) =>
  stack.request('GET', '/me', { token }).then(
    () => 200,
    error => error.status
  );

async function deleteAccount(phone) {
  await phone.launch('/profile');
  await confirmRow(
    phone,
    'profile.deleteAccount.label',
    'profile.deleteAccount.confirm'
  );
}

test('acceptance 12: after deleting the account, the same address gets an empty app', async ({
  phone,
  stack,
}) => {
  const { page } = phone;
  const request = (path, { token }) => stack.request('GET', path, { token });
  await phone.launch('/sign-in');
  await signInByEmail(phone, stack, MAYA);
  await expect(page.getByText('Hello, Maya')).toBeVisible();
  await addFaceScan(phone);
  await addNote(phone, 'Started a new moisturiser', 1);
  await syncPhone(phone);
  const author = await addCommunityActivity(stack, await getSession(phone));
  await optInToTwins(stack, author, author.scan);
  await addReports(stack, author.post.id, 2);
  const moderator = await createMember(stack, 'Moderator', 'moderator');
  expect((await request('/moderation', moderator)).posts).toHaveLength(1);
  expect((await request('/twins', author)).twins).toHaveLength(1);

  await deleteAccount(phone);
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await phone.launch('/sign-in');
  await signInByEmail(phone, stack, MAYA);

  await expect(page.getByText('Take your first scan')).toBeVisible();
  await syncPhone(phone);
  expect(await phone.listRecords()).toEqual([]);
  expect(await listPhotoIds(phone)).toEqual([]);
  expect(await request('/me/export', await getSession(phone))).toMatchObject({
    scans: [],
    notes: [],
    mediaKeys: [],
    community: { posts: [], likes: [], reports: [], twinProfile: null },
  });
  expect((await request('/stars?sort=new', author)).posts).toMatchObject([
    { id: author.post.id, likeCount: 0 },
  ]);
  expect((await request('/moderation', moderator)).posts).toEqual([]);
  expect((await request('/twins', author)).twins).toEqual([]);
});

test('scenario 8: a lost deletion reply still erases the phone, and the other phone offers both choices', async ({
  createPhone,
  phone,
  stack,
}) => {
  const otherPhone = await createPhone();
  const { session } = await shareAccount(phone, otherPhone);
  await phone.page.route(`${stack.apiUrl}/me`, async route => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    return route.abort();
  });

  await deleteAccount(phone);
  await expect.poll(() => getStatus(stack, session)).toBe(401);
  await phone.launch('/profile');
  await expect(phone.page.getByText('is being deleted')).toBeVisible();
  await phone.page.unrouteAll({ behavior: 'wait' });

  await expect(phone.page.getByText('Your account is deleted')).toBeVisible();
  expect(await phone.listRecords()).toEqual([]);
  expect(await listPhotoIds(phone)).toEqual([]);

  const dialog = otherPhone.page.getByRole('dialog');
  await otherPhone.launch('/');
  await expect(dialog).toContainText('This account was deleted');
  await otherPhone.launch('/');
  await expect(dialog.getByRole('button')).toHaveText([
    'Keep as guest scans',
    'Erase from this phone',
  ]);
  await getButton(otherPhone, 'auth.deleted.erase').click();
  await expect.poll(() => otherPhone.listRecords()).toEqual([]);
});

test('a stale phone uploads nothing into a new account with the same address', async ({
  createPhone,
  phone,
  stack,
}) => {
  const stalePhone = await createPhone();
  await shareAccount(stalePhone, phone);
  await stalePhone.page.route('**/media', route => route.abort());
  await addFaceScan(stalePhone);
  await stalePhone.context.setOffline(true);
  await stalePhone.page.unroute('**/media');
  await deleteAccount(phone);
  await expect(phone.page.getByText('Your account is deleted')).toBeVisible();
  const newSession = await phone.signIn(MAYA);

  await stalePhone.context.setOffline(false);
  await getButton(stalePhone, 'auth.deleted.keep').click();
  await expect(stalePhone.page.getByRole('dialog')).toBeHidden();
  await stalePhone.signIn(MAYA);
  await syncPhone(stalePhone);

  expect(await listServerScanIds(stack, newSession)).toEqual([]);
  await stalePhone.launch('/tracker');
  await expect(stalePhone.page.getByText('On this phone only')).toHaveCount(2);
});

test('an offline sign-out warns about waiting scans, and revokes the token later', async ({
  phone,
  stack,
}) => {
  const session = await phone.signIn(MAYA);
  await phone.launch('/profile');
  await phone.page.route('**/media', route => route.abort());
  await addFaceScan(phone);
  await phone.context.setOffline(true);

  await getButton(phone, 'profile.signOut.label').click();
  const dialog = phone.page.getByRole('dialog');
  await expect(dialog).toContainText('1 change hasn’t reached your account');
  await answerDialog(phone, 'profile.signOut.label');
  await expect(phone.page.getByText('0 of 500 scans saved')).toBeVisible();
  expect(await getStatus(stack, session)).toBe(200);
  await phone.context.setOffline(false);

  await expect.poll(() => getStatus(stack, session)).toBe(401);
});

test('a changed display name reaches the other phone', async ({
  createPhone,
  phone,
}) => {
  const otherPhone = await createPhone();
  await phone.signIn(MAYA);
  await otherPhone.signIn(MAYA);
  await phone.launch('/profile');

  await pressRow(phone, 'profile.displayName');
  await phone.page.getByRole('textbox').fill('<b>Mia</b>');
  await getButton(phone, 'common.save').click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();

  await otherPhone.launch('/');
  await expect(otherPhone.page.getByText('Hello, <b>Mia</b>')).toBeVisible();
});

test('the Hide beauty scores switch is kept across a restart', async ({
  phone,
}) => {
  const scoreSwitch = phone.page.getByRole('switch', { name: /Hide beauty/ });
  await phone.launch('/profile');

  await scoreSwitch.click();
  await expect(scoreSwitch).toBeChecked();
  await phone.launch('/profile');

  await expect(scoreSwitch).toBeChecked();
});

test('a guest is told about an unreadable record and can remove it', async ({
  phone,
}) => {
  const notice = phone.page.getByText('1 saved item can’t be read');
  await phone.launch('/');
  await phone.page.evaluate(() => localStorage.setItem('record:1', '{"id":'));
  await phone.launch('/profile');
  await expect(notice).toBeVisible();

  await confirmRow(
    phone,
    'profile.unreadable.remove',
    'profile.unreadable.remove'
  );

  await expect(notice).toBeHidden();
});
