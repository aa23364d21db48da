import sharp from 'sharp';

import { answerDialog, getButton, getHeading } from './support/controls';
import { expect, test } from './support/fixtures';
import { addHistory, addPlainScans, patchRecord } from './support/history';
import {
  ANALYSIS_URL,
  openResult,
  saveResult,
  scanPhoto,
} from './support/scanning';
import { expectNothingStored, fillStorage } from './support/storage';

const SCORE_LABEL = /^Beauty score: \d+ of 100/;

async function readHeadlineValues({ page }) {
  return {
    score: await page.getByLabel(SCORE_LABEL).getAttribute('aria-label'),
    symmetry: await page
      .getByLabel(/^Symmetry: \d+/)
      .getAttribute('aria-label'),
  };
}

/** Opens an unsaved result with Home underneath it. */
async function openDraftFromHome(phone) {
  await phone.launch('/');
  await phone.page.getByRole('button', { name: /^Face Scan/ }).click();
  await scanPhoto(phone, 'astronaut');
}

test('acceptance 4: the same photo gives the same score and symmetry', async ({
  phone,
}) => {
  await openResult(phone, 'face', 'astronaut');
  const firstValues = await readHeadlineValues(phone);
  await saveResult(phone);

  await openResult(phone, 'face', 'astronaut');
  expect(await readHeadlineValues(phone)).toEqual(firstValues);
  const [firstScan, secondScan] = await phone.listRecords();
  expect(secondScan.face).toEqual(firstScan.face);
});

test('a guest’s scan is on Home after a restart', async ({ phone }) => {
  await openResult(phone, 'face', 'astronaut');
  await saveResult(phone);
  const [scan] = await phone.listRecords();

  await phone.launch('/');
  await expect(
    phone.page.getByLabel(`: ${scan.face.beautyScore} of 100`)
  ).toBeVisible();
});

test('a pending score finishes after a restart', async ({ phone }) => {
  const { context, page } = phone;
  await context.route(ANALYSIS_URL, route => route.abort());
  await openResult(phone, 'face', 'astronaut');
  await saveResult(phone);
  await expect(page.getByLabel('Beauty score: pending analysis')).toBeVisible();
  const resultUrl = page.url();

  await page.goto('about:blank');
  await context.unroute(ANALYSIS_URL);
  await phone.launch(resultUrl);
  await expect(page.getByLabel(SCORE_LABEL)).toBeVisible();
});

test('a result shows the date on which its photo was taken', async ({
  phone,
}) => {
  const capturedAt = new Date(2024, 2, 5, 9, 41);
  await openResult(phone, 'face', 'astronaut', { capturedAt });
  await expect(phone.page.getByText(/Mar 5, 2024, 9:41/)).toBeVisible();
});

test('a low confidence shows two shapes as mixed', async ({ phone }) => {
  const [scan] = await addHistory(phone, 'face', [
    { faceShape: 'oval', secondFaceShape: 'heart', shapeConfidence: 0.49 },
  ]);
  await phone.launch(`/scan/${scan.id}`);
  await expect(phone.page.getByText('Mixed: Oval and Heart')).toBeVisible();
});

test('only a change beyond normal variation is announced', async ({
  phone,
}) => {
  const { page } = phone;
  const scores = [70, 71, 91].map(beautyScore => ({ beautyScore }));
  const [, steadyScan, changedScan] = await addHistory(phone, 'face', scores);

  await phone.launch(`/scan/${changedScan.id}`);
  await expect(page.getByText('+20 since')).toBeVisible();
  await phone.launch(`/scan/${steadyScan.id}`);
  await expect(page.getByText(' since ')).toHaveCount(0);
});

test('Discard on leaving removes the result and its photo', async ({
  phone,
}) => {
  await openDraftFromHome(phone);
  await getButton(phone, 'common.back').click();
  await answerDialog(phone, 'result.discard');

  await expect(phone.page.getByText('Take your first scan')).toBeVisible();
  await expectNothingStored(phone);
});

test('Save on leaving keeps the result', async ({ phone }) => {
  await openDraftFromHome(phone);
  await getButton(phone, 'common.back').click();
  await answerDialog(phone, 'common.save');

  await expect(phone.page).toHaveURL('/');
  expect(await phone.listRecords()).toMatchObject([{ saved: true }]);
});

test('Compare with previous does not count as leaving', async ({ phone }) => {
  await addHistory(phone, 'face', [{}]);
  await openResult(phone, 'face', 'astronaut');
  await getButton(phone, 'result.compare').click();
  await expect(getHeading(phone, 'compare.title')).toBeVisible();

  await getButton(phone, 'common.back').click();
  await expect(getButton(phone, 'common.save')).toBeVisible();
});

test('a failed save is shown and keeps the result', async ({ phone }) => {
  await openResult(phone, 'face', 'astronaut');
  await fillStorage(phone);
  await getButton(phone, 'common.save').click();

  await expect(phone.page.getByText('couldn’t be saved').first()).toBeVisible();
  await expect(getButton(phone, 'common.save')).toBeVisible();
});

test('the 501st save explains the limit and can make room', async ({
  phone,
}) => {
  await openResult(phone, 'face', 'astronaut');
  const [oldestScan] = await addPlainScans(phone, 500);
  await patchRecord(phone, oldestScan.id, {
    capturedAt: '2020-01-15T12:00:00.000Z',
  });
  await getButton(phone, 'common.save').click();
  await expect(
    phone.page.getByText(/500 scans.*January 15, 2020/)
  ).toBeVisible();

  await answerDialog(phone, 'result.replaceOldest');
  await phone.page.getByText(phone.t('result.savedToTracker')).waitFor();
  const ids = (await phone.listRecords()).map(record => record.id);
  expect(ids).toHaveLength(500);
  expect(ids).not.toContain(oldestScan.id);
});

test('a history beyond the limit makes room with one deletion', async ({
  phone,
}) => {
  await openResult(phone, 'face', 'astronaut');
  await addPlainScans(phone, 502);
  await getButton(phone, 'common.save').click();

  await answerDialog(phone, 'result.replaceOldest');

  await expect(getButton(phone, 'result.saved')).toBeVisible();
  await expect.poll(async () => (await phone.listRecords()).length).toBe(502);
});

test('a deleted scan leaves nothing, and its link says so', async ({
  phone,
}) => {
  const [scan] = await addHistory(phone, 'face', [{}]);
  await phone.launch(`/scan/${scan.id}`);
  await getButton(phone, 'result.delete').click();
  await answerDialog(phone, 'common.delete');
  await expectNothingStored(phone);

  await phone.launch(`/scan/${scan.id}`);
  await expect(getHeading(phone, 'result.missingTitle')).toBeVisible();
});

test('Export image shares a PNG without metadata', async ({ phone }) => {
  await openResult(phone, 'face', 'withGps');
  await getButton(phone, 'result.export').first().click();
  const downloadPromise = phone.page.waitForEvent('download');
  await answerDialog(phone, 'result.share');

  const image = await sharp(await (await downloadPromise).path()).metadata();
  expect(image.format).toBe('png');
  expect(image.width).toBeGreaterThan(1000);
  expect(image.exif).toBeUndefined();
});

test('hidden scores show on neither the result nor its export', async ({
  createPhone,
}) => {
  const phone = await createPhone({ settings: { hideBeautyScores: true } });
  const { page } = phone;
  await openResult(phone, 'face', 'astronaut');
  await getButton(phone, 'result.export').first().click();

  await expect(page.getByRole('dialog').getByText('Symmetry')).toBeVisible();
  await expect(page.getByText(/score|AI estimate/i)).toHaveCount(0);
  await expect(page.getByLabel(/score/i)).toHaveCount(0);
});
