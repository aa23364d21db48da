import {
  getSession,
  listServerScanIds,
  MAYA,
  openSignInLink,
  readSignInEmail,
  requestSignInEmail,
  signInByEmail,
  submitDisplayName,
  submitEmail,
  syncPhone,
  typeCode,
} from './support/account';
import { confirmRow, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { addFaceScan } from './support/history';
import { scanPhoto } from './support/scanning';

async function openSignInFromProfile(phone) {
  await phone.launch('/profile');
  await getButton(phone, 'common.signIn').click();
}

async function expectSignedInOnProfile({ page }) {
  await expect(page).toHaveURL(/\/profile$/);
  await expect(page.getByText(MAYA.email)).toBeVisible();
}

test('acceptance 3: a signed-in user’s first saved scan is in the Tracker and on Home', async ({
  phone,
  stack,
}) => {
  const { page } = phone;
  await phone.launch('/sign-in');
  await signInByEmail(phone, stack, MAYA);
  await expect(page.getByText('Take your first scan')).toBeVisible();

  await phone.launch('/capture?kind=face');
  await scanPhoto(phone, 'astronaut');
  await getButton(phone, 'common.save').click();
  await expect(page.getByText('Saved to your Tracker')).toBeVisible();
  const [scan] = await phone.listRecords();

  await phone.launch('/tracker');
  await expect(page.getByTestId('scan-row')).toHaveCount(1);
  await phone.launch('/');
  await expect(
    page.getByText(String(scan.face.beautyScore), { exact: true }).first()
  ).toBeVisible();
  const session = await getSession(phone);
  await expect.poll(() => listServerScanIds(stack, session)).toEqual([scan.id]);
});

test('the link relaunches the app and returns to where sign-in began', async ({
  phone,
  stack,
}) => {
  await openSignInFromProfile(phone);

  await signInByEmail(phone, stack, MAYA);

  await expectSignedInOnProfile(phone);
});

test('the link returns to the returnTo parameter', async ({ phone, stack }) => {
  await phone.launch('/sign-in?returnTo=/privacy');

  await signInByEmail(phone, stack, MAYA);

  await expect(phone.page).toHaveURL(/\/privacy$/);
});

test('a code in Arabic-Indic digits signs in an address typed with capitals', async ({
  phone,
  stack,
}) => {
  await stack.createSession(MAYA);
  await openSignInFromProfile(phone);
  const { code } = await requestSignInEmail(phone, stack, ' Maya@Example.com ');

  await typeCode(
    phone,
    code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit])
  );

  await expectSignedInOnProfile(phone);
});

test('the first sign-in uploads the name, the language and the consent', async ({
  createPhone,
  stack,
}) => {
  const phone = await createPhone({ language: 'de' });
  await openSignInFromProfile(phone);

  await signInByEmail(phone, stack, { ...MAYA, displayName: '👩‍👩‍👧 माया' });

  await expectSignedInOnProfile(phone);
  const { token } = await getSession(phone);
  expect(await stack.request('GET', '/me', { token })).toMatchObject({
    displayName: '👩‍👩‍👧 माया',
    language: 'de',
    disclaimerAcceptedAt: expect.any(String),
  });
});

test('a wrong code is explained, and a resent code works', async ({
  phone,
  stack,
}) => {
  await stack.createSession(MAYA);
  await openSignInFromProfile(phone);
  const { code } = await requestSignInEmail(phone, stack, MAYA.email);

  await typeCode(phone, code === '000000' ? '111111' : '000000');
  await expect(phone.page.getByText('That code doesn’t match')).toBeVisible();
  await getButton(phone, 'auth.code.resend').click();
  await expect(
    phone.page.getByText('A new e-mail is on its way')
  ).toBeVisible();
  await typeCode(phone, readSignInEmail(stack).code);

  await expectSignedInOnProfile(phone);
});

test('a link that was already used says so', async ({ phone, stack }) => {
  await stack.createSession(MAYA);
  await openSignInFromProfile(phone);
  const { link, code } = await requestSignInEmail(phone, stack, MAYA.email);
  await typeCode(phone, code);
  await confirmRow(phone, 'profile.signOut.label', 'profile.signOut.label');
  await expect(phone.page.getByText('You’re signed out')).toBeVisible();

  await phone.launch(`/sign-in${new URL(link).search}`);

  await expect(phone.page.getByText('expired or was already')).toBeVisible();
});

test('scenario 6: a link opened on another phone signs nobody in and explains what to do', async ({
  createPhone,
  phone,
  stack,
}) => {
  const otherPhone = await createPhone();
  await openSignInFromProfile(phone);
  const { link, code } = await requestSignInEmail(phone, stack, MAYA.email);

  await openSignInLink(otherPhone, link);

  await expect(
    otherPhone.page.getByText('Type the code from the e-mail on that phone')
  ).toBeVisible();
  expect((await getSession(otherPhone)).user).toBeNull();
  expect((await getSession(phone)).user).toBeNull();
  await typeCode(phone, code);
  await submitDisplayName(phone, MAYA.displayName);
  await expectSignedInOnProfile(phone);
});

test('with SMTP down the user gets an error and can retry', async ({
  phone,
  stack,
}) => {
  await phone.launch('/sign-in');
  stack.mail.setAvailable(false);
  await submitEmail(phone, MAYA.email);
  await expect(phone.page.getByText('couldn’t send the e-mail')).toBeVisible();

  stack.mail.setAvailable(true);
  await getButton(phone, 'auth.start.sendLink').click();

  await expect(phone.page.getByText('Check your e-mail')).toBeVisible();
});

test('an unreachable server is reported, and the user continues as a guest', async ({
  phone,
  stack,
}) => {
  await openSignInFromProfile(phone);
  await stack.server.stop('SIGKILL');

  await submitEmail(phone, MAYA.email);
  await expect(phone.page.getByText('can’t be reached')).toBeVisible();
  await getButton(phone, 'auth.start.guest').click();

  await expect(phone.page).toHaveURL(/\/profile$/);
});

test('Google signs in and returns to where sign-in began', async ({
  phone,
}) => {
  await openSignInFromProfile(phone);

  await getButton(phone, 'auth.start.google').click();
  await phone.page.getByRole('link', { name: MAYA.email }).click();
  await submitDisplayName(phone, MAYA.displayName);

  await expectSignedInOnProfile(phone);
});

test('cancelling at Google returns to Sign-in', async ({ phone }) => {
  await openSignInFromProfile(phone);

  await getButton(phone, 'auth.start.google').click();
  await phone.page.getByRole('link', { name: 'Cancel' }).click();

  await expect(phone.page.getByText('Keep your history')).toBeVisible();
});

test('a test login signs in with one tap', async ({ phone }) => {
  await openSignInFromProfile(phone);

  await phone.page.getByRole('button', { name: 'Maya (user)' }).click();

  await expectSignedInOnProfile(phone);
});

test('guest scans upload when the user agrees', async ({ phone, stack }) => {
  const scan = await addFaceScan(phone);
  await openSignInFromProfile(phone);
  await signInByEmail(phone, stack, MAYA);

  await getButton(phone, 'auth.guestHistory.upload').click();

  await expectSignedInOnProfile(phone);
  const session = await getSession(phone);
  await expect.poll(() => listServerScanIds(stack, session)).toEqual([scan.id]);
});

test('declined guest scans stay on the phone until Profile uploads them', async ({
  phone,
  stack,
}) => {
  const scan = await addFaceScan(phone);
  await openSignInFromProfile(phone);
  await signInByEmail(phone, stack, MAYA);
  await getButton(phone, 'auth.guestHistory.decline').click();
  await syncPhone(phone);
  const session = await getSession(phone);
  expect(await listServerScanIds(stack, session)).toEqual([]);

  await confirmRow(
    phone,
    'profile.uploadGuestHistory',
    'auth.guestHistory.upload'
  );

  await expect.poll(() => listServerScanIds(stack, session)).toEqual([scan.id]);
});

test('a 401 leads to Sign-in and loses no scan', async ({ phone, stack }) => {
  const { token } = await phone.signIn(MAYA);
  await phone.page.route('**/media', route => route.abort());
  const scan = await addFaceScan(phone);
  await stack.request('POST', '/auth/sign-out', { token });
  await phone.page.unroute('**/media');
  await expect(phone.page.getByText('You were signed out')).toBeVisible();

  const { code } = await requestSignInEmail(phone, stack, MAYA.email);
  await typeCode(phone, code);

  await expect(phone.page.getByText('Hello, Maya')).toBeVisible();
  const session = await getSession(phone);
  await expect.poll(() => listServerScanIds(stack, session)).toEqual([scan.id]);
});
