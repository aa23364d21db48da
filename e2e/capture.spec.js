import {
  breakCamera,
  drainFacingModes,
  listStreamActivity,
  recordCameraUse,
  waitForCamera,
} from './support/camera';
import { getButton, getHeading } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  choosePhoto,
  reachTimeout,
  saveResult,
  scanPhoto,
  startStalledScan,
  takePhoto,
} from './support/scanning';
import { expectNothingStored, fillStorage } from './support/storage';

const REJECTED_PHOTOS = {
  tilted: 'head_tilted',
  smallFace: 'face_too_small',
  smallImage: 'image_too_small',
  notAnImage: 'unreadable_image',
};

test('acceptance 2: a photo with two faces gives no result', async ({
  phone,
}) => {
  await phone.launch('/capture?kind=face');
  await choosePhoto(phone, 'twoFaces');

  await expect(phone.page.getByText('Exactly one face needed')).toBeVisible();
  await expect(phone.page).toHaveURL(/capture/);
  await expectNothingStored(phone);
});

test('each refused photo gets its reason and Retake', async ({ phone }) => {
  await phone.launch('/capture?kind=face');
  for (const [name, reason] of Object.entries(REJECTED_PHOTOS)) {
    await choosePhoto(phone, name);
    await expect(getHeading(phone, `rejections.${reason}.title`)).toBeVisible();
    await getButton(phone, 'common.retake').click();
    await expect(getButton(phone, 'capture.takePhoto')).toBeEnabled();
  }
});

test('the chips stay unticked until a photo is checked', async ({ phone }) => {
  const { page } = phone;
  await phone.launch('/capture?kind=face');
  await expect(page.getByLabel('not checked yet')).toHaveCount(3);

  await choosePhoto(phone, 'tilted');
  await expect(page.getByLabel('Head level: needs another try')).toBeVisible();
  await expect(page.getByLabel(': passed')).toHaveCount(2);
});

test('Flip switches between the front and rear cameras', async ({ phone }) => {
  await recordCameraUse(phone);
  await phone.launch('/capture?kind=face');
  await waitForCamera(phone);
  expect((await drainFacingModes(phone))[0]).toBe('user');

  await getButton(phone, 'capture.flip').click();
  await expect.poll(() => drainFacingModes(phone)).toEqual(['environment']);
});

test('the shutter gives a result and turns the camera off', async ({
  phone,
}) => {
  await recordCameraUse(phone);
  await phone.launch('/capture?kind=face');
  await takePhoto(phone);

  await expect(getHeading(phone, 'result.titles.face')).toBeVisible();
  expect(await listStreamActivity(phone)).not.toContain(true);
});

test('a denied camera offers the settings and the library', async ({
  createPhone,
}) => {
  const phone = await createPhone({ hasCameraPermission: false });
  await phone.launch('/capture?kind=face');
  await expect(getButton(phone, 'capture.openSettings')).toBeVisible();

  await scanPhoto(phone, 'astronaut');
  await expect(getHeading(phone, 'result.titles.face')).toBeVisible();
});

test('a camera that cannot start is explained', async ({ phone }) => {
  await breakCamera(phone);
  await phone.launch('/capture?kind=face');

  await expect(getHeading(phone, 'capture.unavailableTitle')).toBeVisible();
  await expect(getButton(phone, 'capture.takePhoto')).toBeDisabled();
});

test('a full storage is explained and keeps no file', async ({ phone }) => {
  await phone.launch('/capture?kind=face');
  await fillStorage(phone);
  await choosePhoto(phone, 'astronaut');

  await expect(
    getHeading(phone, 'rejections.storage_full.title')
  ).toBeVisible();
  await expectNothingStored(phone);
});

test('the outline of the last photo lies on the mirrored face', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.launch('/capture?kind=face');
  await takePhoto(phone);
  await saveResult(phone);
  const [{ faceBox, photo }] = await phone.listRecords();

  await phone.launch('/capture?kind=face');
  await page.getByRole('switch', { name: 'Match last photo' }).click();
  const outline = await page.getByTestId('previous-outline').boundingBox();
  const video = await page.locator('video').boundingBox();

  // The video is taller than the photo, so its height sets the cover scale.
  const shownWidth = (photo.width * video.height) / photo.height;
  const faceOffset = (faceBox.x + faceBox.width / 2 - 0.5) * shownWidth;
  expect(outline.x + outline.width / 2).toBeCloseTo(
    video.x + video.width / 2 - faceOffset,
    -1
  );
  expect(outline.y + outline.height / 2).toBeCloseTo(
    video.y + (faceBox.y + faceBox.height / 2) * video.height,
    -1
  );
});

test('only a scan of the same kind offers its outline', async ({ phone }) => {
  await phone.launch('/capture?kind=face');
  await scanPhoto(phone, 'astronaut');
  await saveResult(phone);

  await phone.launch('/capture?kind=skin');
  await expect(phone.page.getByText('no glasses, even light')).toBeVisible();
  await expect(phone.page.getByRole('switch')).toHaveCount(0);
});

test('Cancel returns to Capture and discards the photo', async ({ phone }) => {
  await startStalledScan(phone);
  await getButton(phone, 'common.cancel').click();

  await expect(getButton(phone, 'capture.takePhoto')).toBeVisible();
  await expectNothingStored(phone);
});

test('Retry after the timeout completes the scan', async ({ phone }) => {
  const releaseRequests = await startStalledScan(phone);
  await reachTimeout(phone);
  await getButton(phone, 'common.retry').click();
  await getHeading(phone, 'analyzing.titles.face').waitFor();
  releaseRequests();

  await expect(phone.page.getByLabel(/^Beauty score: \d+/)).toBeVisible();
});

test('Finish later after the timeout gives a pending result', async ({
  phone,
}) => {
  await startStalledScan(phone);
  await reachTimeout(phone);
  await getButton(phone, 'analyzing.finishLater').click();

  await expect(
    phone.page.getByLabel('Beauty score: pending analysis')
  ).toContainText('—');
});
