import { answerDialog, getButton, getHeading } from './support/controls';
import { expect, test } from './support/fixtures';
import { addHistory } from './support/history';
import {
  ANALYSIS_URL,
  choosePhoto,
  goOffline,
  openResult,
  saveResult,
  scanPhoto,
} from './support/scanning';
import { expectNothingStored } from './support/storage';

const SKIN_VALUE_IDS = /^(texture|evenness|redness|shine)-value$/;
const MAX_RETRY_DELAY_MS = 20_000;

async function saveOfflineScan(phone, photoName) {
  await phone.launch('/tracker');
  await getButton(phone, 'tracker.startScan').click();
  await phone.page.getByRole('dialog').getByText('Skin scan').click();
  await goOffline(phone);
  await scanPhoto(phone, photoName);
  await saveResult(phone);
}

test('acceptance 6: an offline skin scan is pending, then fills in', async ({
  phone,
}) => {
  const values = phone.page.getByTestId(SKIN_VALUE_IDS);
  await phone.launch('/capture?kind=skin');
  await goOffline(phone);
  await scanPhoto(phone, 'astronaut');
  await expect(phone.page.getByText('Pending analysis')).toBeVisible();
  await expect(values).toHaveText(Array(4).fill('—'));

  await phone.context.setOffline(false);
  await expect(values).toHaveText(Array(4).fill(/^\d+$/), { timeout: 30_000 });
});

test('scenario 3: a greyscale photo saved offline is refused once', async ({
  phone,
}) => {
  const { context, page } = phone;
  let requestCount = 0;
  await page.clock.install();
  await saveOfflineScan(phone, 'greyscale');
  await getButton(phone, 'common.back').click();
  await context.route(ANALYSIS_URL, route => {
    requestCount += 1;
    return route.continue();
  });

  await context.setOffline(false);
  await expect(page.getByText('A color photo is needed')).toBeVisible();
  await expect(getButton(phone, 'common.retake')).toBeVisible();

  await page.clock.fastForward(2 * MAX_RETRY_DELAY_MS);
  await phone.launch('/tracker');
  await expect(page.getByText('A color photo is needed')).toBeVisible();
  expect(requestCount).toBe(1);
});

test('scenario 9: a photo with glasses gets a request to remove them', async ({
  phone,
}) => {
  await phone.launch('/capture?kind=skin');
  await choosePhoto(phone, 'hopper');

  await expect(phone.page.getByText('Take off your glasses')).toBeVisible();
  await expect(getButton(phone, 'common.retake')).toBeVisible();
  await expectNothingStored(phone);
});

test('a saved result that the server refuses can be deleted', async ({
  phone,
}) => {
  await saveOfflineScan(phone, 'greyscale');
  await phone.context.setOffline(false);
  await getHeading(phone, 'rejections.photo_greyscale.title').waitFor();

  await getButton(phone, 'common.delete').click();
  await answerDialog(phone, 'common.delete');
  await expectNothingStored(phone);
});

test('the chart and Compare appear from the second scan on', async ({
  phone,
}) => {
  const chart = phone.page.getByLabel(/^Texture over time/);
  await openResult(phone, 'skin', 'astronaut');
  await saveResult(phone);
  await expect(chart).toHaveCount(0);
  await expect(getButton(phone, 'result.compare')).toHaveCount(0);

  await openResult(phone, 'skin', 'astronaut');
  await expect(chart).toBeVisible();
  await expect(getButton(phone, 'result.compare')).toBeVisible();
});

test('tapping a value charts it', async ({ phone }) => {
  const [, scan] = await addHistory(phone, 'skin', [{}, {}]);
  await phone.launch(`/scan/${scan.id}`);
  await phone.page.getByRole('button', { name: /^Shine/ }).click();
  await expect(getHeading(phone, 'skin.trendTitles.shine')).toBeVisible();
});
