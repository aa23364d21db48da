import { createTwin } from '../dev/seed/members';
import { getSession, MAYA, shareAccount } from './support/account';
import { giveConsent, launchAs, launchAsMember } from './support/community';
import { answerDialog, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { addFaceScan } from './support/history';

const getTwins = ({ page }) => page.getByTestId('twin');

async function optIn(phone) {
  await giveConsent(phone, 'twins.isMe');
  await getButton(phone, 'twins.optIn').click();
}

async function listTwinNames(stack, { token }) {
  const { twins } = await stack.request('GET', '/twins', { token });
  return twins.map(twin => twin.displayName);
}

test('a guest is invited to sign in', async ({ phone }) => {
  await phone.launch('/twins');

  await expect(getButton(phone, 'common.signIn')).toBeVisible();
});

test('a user without a face scan is asked for one', async ({
  phone,
  stack,
}) => {
  await launchAsMember(phone, stack, '/twins');

  await getButton(phone, 'community.scanFace').click();

  await expect(phone.page).toHaveURL(/capture\?kind=face/);
});

test('acceptance 9: no list appears until the user opts in', async ({
  phone,
  stack,
}) => {
  await createTwin(stack, 'Priya', 'mirrored');
  await phone.signIn(MAYA);
  await addFaceScan(phone);
  await phone.launch('/twins');
  await expect(getButton(phone, 'twins.optIn')).toBeDisabled();
  await expect(getTwins(phone)).toHaveCount(0);

  await optIn(phone);

  await expect(getTwins(phone)).toHaveText([/\d+%You and Priya/]);
});

test('a dissimilar profile is not listed', async ({ phone, stack }) => {
  await createTwin(stack, 'Grace', 'hopper');

  await launchAs(phone, await createTwin(stack, 'Maya'), '/twins');

  await expect(phone.page.getByText('No look-alikes yet')).toBeVisible();
});

test('a blocked twin leaves the list', async ({ phone, stack }) => {
  await createTwin(stack, 'Priya', 'mirrored');
  await launchAs(phone, await createTwin(stack, 'Maya'), '/twins');

  await phone.page.getByRole('button', { name: 'Block Priya' }).click();
  await answerDialog(phone, 'blocks.block');

  await expect(phone.page.getByText('No look-alikes yet')).toBeVisible();
});

test("Profile's switch removes the user from others' results", async ({
  phone,
  stack,
}) => {
  const otherTwin = await createTwin(stack, 'Priya', 'mirrored');
  await launchAs(phone, await createTwin(stack, 'Maya'), '/profile');
  expect(await listTwinNames(stack, otherTwin)).toEqual(['Maya']);

  await phone.page.getByRole('switch', { name: /Findable as a twin/ }).click();

  await expect.poll(() => listTwinNames(stack, otherTwin)).toEqual([]);
});

test('a later scan replaces the profile only when the user asks', async ({
  phone,
  stack,
}) => {
  const twin = await createTwin(stack, 'Maya');
  const getProfileScanId = async () =>
    (await getSession(phone)).user.twinScanId;
  await launchAs(phone, twin, '/twins');
  const laterScan = await addFaceScan(phone);
  await getButton(phone, 'twins.useLatest').click();
  expect(await getProfileScanId()).toBe(twin.scan.id);

  await optIn(phone);

  await expect.poll(getProfileScanId).toBe(laterScan.id);
});

test('scenario 7: a restored phone opts in without a new scan, and deleting the scan removes the profile', async ({
  phone,
  createPhone,
  stack,
}) => {
  const otherTwin = await createTwin(stack, 'Priya', 'mirrored');
  const newPhone = await createPhone();
  await shareAccount(phone, newPhone);
  await newPhone.launch('/twins');
  await optIn(newPhone);
  await expect.poll(() => listTwinNames(stack, otherTwin)).toEqual(['Maya']);

  await newPhone.launch('/tracker');
  await newPhone.page.getByRole('checkbox').click();
  await getButton(newPhone, 'tracker.deleteSelected').click();

  await expect.poll(() => listTwinNames(stack, otherTwin)).toEqual([]);
  await expect
    .poll(async () => (await getSession(newPhone)).user.twinOptIn)
    .toBe(false);
});
