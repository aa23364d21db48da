import { MAYA } from './support/account';
import { answerDialog, getButton, getHeading } from './support/controls';
import { expect, test } from './support/fixtures';
import { goOffline, scanPhoto } from './support/scanning';
import { expectNothingStored, listPhotoIds } from './support/storage';

/** Scans and saves a mood from Today's Mood, and returns its record. */
async function saveMood(phone, photoName, options) {
  await phone.page.getByRole('button', { name: /^Check/ }).click();
  await scanPhoto(phone, photoName, options);
  const draft = (await phone.listRecords()).find(record => !record.saved);
  await getButton(phone, 'common.save').click();
  await getButton(phone, 'mood.checkAgain').waitFor();
  return draft;
}

const getMoodHeading = (phone, record) =>
  getHeading(phone, `mood.labels.${record.mood.label}`);

test('a selfie gives a mood with its confidence', async ({ phone }) => {
  await phone.launch('/mood');
  const record = await saveMood(phone, 'astronaut');
  const percent = Math.round(100 * record.mood.confidence);

  await expect(getMoodHeading(phone, record)).toBeVisible();
  await expect(phone.page.getByText(`${percent}% confidence`)).toBeVisible();
});

test('an old library photo gives today’s mood', async ({ phone }) => {
  await phone.launch('/mood');
  await saveMood(phone, 'astronaut', { capturedAt: new Date(2024, 2, 5) });
  await expect(phone.page.getByText('Today you look')).toBeVisible();
});

test('a later mood replaces the earlier one only once it is analysed', async ({
  phone,
}) => {
  await phone.launch('/mood');
  const earlierMood = await saveMood(phone, 'astronaut');
  await goOffline(phone);
  const laterMood = await saveMood(phone, 'hopper');
  await expect(getMoodHeading(phone, earlierMood)).toBeVisible();
  expect(await phone.listRecords()).toHaveLength(2);

  await phone.context.setOffline(false);
  await expect.poll(() => listPhotoIds(phone)).toEqual([laterMood.id]);
  expect(await phone.listRecords()).toMatchObject([{ id: laterMood.id }]);
});

test('Retake discards the unsaved mood without a question', async ({
  phone,
}) => {
  await phone.launch('/mood/capture');
  await scanPhoto(phone, 'astronaut');
  await getButton(phone, 'common.retake').click();

  await expect(getButton(phone, 'capture.takePhoto')).toBeVisible();
  await expectNothingStored(phone);
});

test('a saved mood can be deleted', async ({ phone }) => {
  await phone.launch('/mood');
  await saveMood(phone, 'astronaut');
  await getButton(phone, 'mood.delete').click();
  await answerDialog(phone, 'common.delete');

  await expect(getHeading(phone, 'mood.introTitle')).toBeVisible();
  await expectNothingStored(phone);
});

test('a mood from UTC+8 keeps its date on a phone in UTC−7', async ({
  createPhone,
}) => {
  async function openMoods(timezoneId) {
    const phone = await createPhone({ contextOptions: { timezoneId } });
    await phone.signIn(MAYA);
    await phone.launch('/mood');
    return phone;
  }
  const eastPhone = await openMoods('Asia/Singapore');
  const record = await saveMood(eastPhone, 'astronaut');
  const dayButton = { name: eastPhone.t(`mood.labels.${record.mood.label}`) };
  await expect
    .poll(eastPhone.listRecords)
    .toMatchObject([{ syncStatus: 'synced' }]);

  const westPhone = await openMoods('America/Phoenix');
  await westPhone.page.getByRole('button', dayButton).click();
  await expect(getMoodHeading(westPhone, record)).toBeVisible();
  expect(await westPhone.listRecords()).toMatchObject([
    { date: record.date, photo: null },
  ]);
});
