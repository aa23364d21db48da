import {
  MAYA,
  openSignInLink,
  requestSignInEmail,
  submitDisplayName,
  submitEmail,
  syncPhone,
  typeCode,
} from '../support/account';
import {
  answerDialog,
  confirmRow,
  getButton,
  pressRow,
} from '../support/controls';
import { test } from '../support/fixtures';
import { addFaceScan, addNote } from '../support/history';
import { createServerScans } from '../support/serverScans';

/** Takes the screenshots once the message `key` is on screen. */
async function captureState(phone, name, key, options) {
  await phone.page.getByText(phone.t(key)).first().waitFor();
  await phone.takeScreenshots(name, options);
}

async function captureDialog(
  phone,
  name,
  rowKey,
  dismissKey = 'common.cancel'
) {
  const dialog = phone.page.getByRole('dialog');
  await pressRow(phone, rowKey);
  await phone.takeScreenshots(name);
  await answerDialog(phone, dismissKey);
  await dialog.waitFor({ state: 'hidden' });
}

/** Answers `path` with an error that takes the server many requests to reach. */
function refuseRoute({ page }, path, status, code) {
  return page.route(`**${path}`, route =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code, message: code } },
    })
  );
}

test('sign-in steps', async ({ createPhone, phone, stack }) => {
  await addFaceScan(phone);
  await addNote(phone, 'Started a new moisturiser', 1);
  await phone.launch('/sign-in');
  await captureState(phone, 'sign-in', 'auth.start.google');
  const { link, code } = await requestSignInEmail(phone, stack, MAYA.email);
  await phone.takeScreenshots('sign-in-sent');

  const otherPhone = await createPhone();
  await openSignInLink(otherPhone, link);
  await captureState(otherPhone, 'sign-in-wrong-device', 'auth.link.restart');

  await typeCode(phone, code === '000000' ? '111111' : '000000');
  await captureState(phone, 'sign-in-wrong-code', 'auth.errors.wrong_code');
  await typeCode(phone, code);
  await captureState(phone, 'sign-in-name', 'auth.name.title');
  await submitDisplayName(phone, MAYA.displayName);
  await captureState(phone, 'sign-in-guest-history', 'auth.guestHistory.title');

  await otherPhone.launch(`/sign-in${new URL(link).search}`);
  await captureState(otherPhone, 'sign-in-expired', 'auth.link.failed');
});

test('sign-in failures', async ({ phone, stack }) => {
  await phone.launch('/sign-in?reason=session_ended');
  await captureState(phone, 'sign-in-session-ended', 'auth.start.google');
  await phone.launch('/sign-in');
  await submitEmail(phone, 'maya@');
  await captureState(phone, 'sign-in-invalid', 'auth.start.invalidEmail');

  stack.mail.setAvailable(false);
  await submitEmail(phone, MAYA.email);
  await captureState(
    phone,
    'sign-in-mail-down',
    'auth.errors.mail_unavailable'
  );
  stack.mail.setAvailable(true);

  await phone.context.setOffline(true);
  await submitEmail(phone, MAYA.email);
  await captureState(phone, 'sign-in-unreachable', 'auth.errors.unreachable');
  await phone.context.setOffline(false);

  await requestSignInEmail(phone, stack, MAYA.email);
  await refuseRoute(phone, '/auth/verify', 400, 'code_disabled');
  await typeCode(phone, '123456');
  await captureState(
    phone,
    'sign-in-code-disabled',
    'auth.errors.code_disabled'
  );
  await refuseRoute(phone, '/auth/email', 429, 'rate_limited');
  await getButton(phone, 'auth.code.resend').click();
  await phone.takeScreenshots('sign-in-rate-limited');
});

test('Profile of a guest', async ({ phone }) => {
  const options = { isScrollable: true };
  await phone.launch('/profile');
  await captureState(phone, 'profile-guest', 'profile.contact', options);
  await phone.page.evaluate(() => localStorage.setItem('record:1', '{"id":'));
  await phone.launch('/profile');
  await phone.takeScreenshots('profile-unreadable');
  await phone.launch('/privacy');
  await phone.takeScreenshots('privacy', options);
  await phone.launch('/licenses');
  await phone.takeScreenshots('licenses');
  await phone.page.getByRole('button', { name: 'face-api' }).click();
  await phone.takeScreenshots('licenses-text');
});

test('Profile of a user', async ({ phone }) => {
  const options = { isScrollable: true };
  await phone.launch('/');
  await addNote(phone, 'Started a new moisturiser', 1);
  await phone.signIn(MAYA);
  await addFaceScan(phone);
  await phone.launch('/profile');
  await syncPhone(phone);
  await captureState(phone, 'profile', 'sync.status.synced', options);
  await captureDialog(
    phone,
    'profile-name',
    'profile.displayName',
    'common.close'
  );
  await captureDialog(
    phone,
    'profile-delete-history',
    'profile.deleteHistory.label'
  );
  await captureDialog(
    phone,
    'profile-delete-account',
    'profile.deleteAccount.label'
  );

  await refuseRoute(phone, '/media', 500, 'internal_error');
  await addFaceScan(phone);
  await captureState(phone, 'profile-sync-failed', 'sync.status.failed');
  await phone.context.setOffline(true);
  await captureState(phone, 'profile-offline', 'sync.status.offline');
  await captureDialog(phone, 'profile-sign-out', 'profile.signOut.label');

  await confirmRow(
    phone,
    'profile.deleteAccount.label',
    'profile.deleteAccount.confirm'
  );
  await phone.takeScreenshots('profile-deletion-pending', {
    scrollTarget: phone.page.getByText(
      phone.t('profile.deleteAccount.pendingMessage')
    ),
  });
});

test('Profile of a moderator', async ({ phone }) => {
  await phone.signIn({ ...MAYA, role: 'moderator' });
  await phone.launch('/profile');
  await phone.takeScreenshots('profile-moderator', {
    scrollTarget: getButton(phone, 'moderation.title'),
  });
  await getButton(phone, 'community.rulesTitle').click();
  await phone.takeScreenshots('profile-rules');
});

test('account deleted elsewhere', async ({ phone, stack }) => {
  const { token } = await phone.signIn(MAYA);
  await addFaceScan(phone);
  await stack.request('DELETE', '/me', { token });
  await phone.launch('/');
  await captureState(phone, 'account-deleted', 'auth.deleted.keep');
});

test('export', async ({ phone, stack }) => {
  const session = await phone.signIn(MAYA);
  await addFaceScan(phone);
  await phone.launch('/export-data');
  await phone.takeScreenshots('export');

  await createServerScans(stack, session, 2);
  await phone.page.route('**/media/*', () => {});
  await getButton(phone, 'export.start').click();
  await captureState(phone, 'export-running', 'export.runningTitle');
  await getButton(phone, 'common.cancel').click();

  await phone.context.setOffline(true);
  await captureState(phone, 'export-offline', 'export.offline');
  await getButton(phone, 'export.startPhoneOnly').click();
  await captureState(phone, 'export-ready', 'export.readyTitle');
});
