import { MAX_SAVED_SCANS } from '../config/limits';
import { buildMood } from '../tests/support/recordBuilders';
import {
  listServerScanIds,
  MAYA,
  shareAccount,
  signInByEmail,
  syncPhone,
} from './support/account';
import { confirmRow, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { addFaceScan, addNote } from './support/history';
import { createServerScans } from './support/serverScans';

const listIds = async phone =>
  (await phone.listRecords()).map(record => record.id);

const deleteHistory = phone =>
  confirmRow(
    phone,
    'profile.deleteHistory.label',
    'profile.deleteHistory.confirm'
  );

function addMood({ page }, label, capturedAt) {
  return page.evaluate(
    mood => {
      const { records, session } = globalThis.lumelaServices;
      return records.putMany([{ ...mood, ownerId: session.getUserId() }]);
    },
    buildMood({
      syncStatus: 'pending',
      capturedAt,
      mood: { label, confidence: 0.8 },
    })
  );
}

test('a second phone restores the scans and their photos', async ({
  createPhone,
  phone,
  stack,
}) => {
  await phone.signIn(MAYA);
  const scan = await addFaceScan(phone);
  await syncPhone(phone);
  const newPhone = await createPhone();

  await newPhone.launch('/sign-in?returnTo=/tracker');
  await signInByEmail(newPhone, stack, { email: MAYA.email });

  const photo = newPhone.page.getByTestId('scan-row').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', scan.photo.width);
  const [restoredScan] = await newPhone.listRecords();
  expect(restoredScan.face).toEqual(scan.face);
  expect(restoredScan.faceBox).toEqual(scan.faceBox);
});

test('notes and the later mood of a day reach both phones', async ({
  createPhone,
  phone,
}) => {
  const otherPhone = await createPhone();
  await phone.signIn(MAYA);
  await otherPhone.signIn(MAYA);

  await addNote(phone, 'Started a new moisturiser', 1);
  await addMood(phone, 'happy', '2027-01-05T18:00:00.000Z');
  await syncPhone(phone);
  await addMood(otherPhone, 'tired', '2027-01-05T08:00:00.000Z');
  await syncPhone(otherPhone);
  await syncPhone(phone);

  for (const device of [phone, otherPhone]) {
    const records = await device.listRecords();
    expect(records.map(item => item.text ?? item.mood.label).sort()).toEqual([
      'Started a new moisturiser',
      'happy',
    ]);
  }
});

test('deleting the history reaches both phones and the server', async ({
  createPhone,
  phone,
  stack,
}) => {
  const otherPhone = await createPhone();
  const { session } = await shareAccount(phone, otherPhone);
  await addNote(otherPhone, 'Started a new moisturiser', 1);
  await syncPhone(otherPhone);

  await phone.launch('/profile');
  await deleteHistory(phone);
  await expect(phone.page.getByText('Your history is deleted')).toBeVisible();
  await otherPhone.launch('/tracker');

  await expect(otherPhone.page.getByText('No saved scans yet')).toBeVisible();
  await expect.poll(() => listIds(otherPhone)).toEqual([]);
  expect(await listIds(phone)).toEqual([]);
  const { token } = session;
  expect(await stack.request('GET', '/me/export', { token })).toMatchObject({
    scans: [],
    notes: [],
  });
});

test('scenario 4: a history deleted offline spares the scans that another phone saved meanwhile', async ({
  createPhone,
  phone,
  stack,
}) => {
  const otherPhone = await createPhone();
  const { session } = await shareAccount(phone, otherPhone);
  await phone.launch('/profile');
  await phone.context.setOffline(true);
  await deleteHistory(phone);
  await expect(phone.page.getByText('Deleted here.')).toBeVisible();
  const newScan = await addFaceScan(otherPhone);
  await syncPhone(otherPhone);

  await phone.context.setOffline(false);

  await expect.poll(() => listIds(phone)).toEqual([newScan.id]);
  await syncPhone(otherPhone);
  expect(await listIds(otherPhone)).toEqual([newScan.id]);
  expect(await listServerScanIds(stack, session)).toEqual([newScan.id]);
});

test('scenario 5: guest scans beyond the limit stay marked, and upload after deletions', async ({
  phone,
  stack,
}) => {
  const { page } = phone;
  const session = await stack.createSession(MAYA);
  const oldIds = await createServerScans(stack, session, MAX_SAVED_SCANS - 1);
  const guestIds = [];
  while (guestIds.length < 3) {
    guestIds.push((await addFaceScan(phone)).id);
  }
  await phone.launch('/sign-in?returnTo=/profile');
  await signInByEmail(phone, stack, { email: MAYA.email });
  await getButton(phone, 'auth.guestHistory.upload').click();
  await expect(
    page.getByText('2 scans upload when your account')
  ).toBeVisible();
  await phone.launch('/tracker');
  await expect(page.getByText('On this phone only')).toHaveCount(2);

  await page.evaluate(
    ids => globalThis.lumelaServices.records.deleteMany(ids),
    oldIds.slice(0, 2)
  );

  await expect(page.getByText('On this phone only')).toHaveCount(0);
  expect(await listServerScanIds(stack, session)).toEqual(
    [...oldIds.slice(2), ...guestIds].sort()
  );
});

test('a scan whose stored record is corrupt comes back from the server', async ({
  phone,
}) => {
  await phone.signIn(MAYA);
  const scan = await addFaceScan(phone);
  await syncPhone(phone);
  await syncPhone(phone);
  await phone.page.evaluate(
    id => localStorage.setItem(`record:${id}`, '{"id":'),
    scan.id
  );

  await phone.launch('/tracker');

  await expect(phone.page.getByTestId('scan-row')).toHaveCount(1);
  await expect(phone.page.getByText('can’t be read')).toHaveCount(0);
});
