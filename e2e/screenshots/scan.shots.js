import { breakCamera, waitForCamera } from '../support/camera';
import { getButton, getHeading } from '../support/controls';
import { test } from '../support/fixtures';
import { addHistory, addPlainScans } from '../support/history';
import {
  choosePhoto,
  goOffline,
  openResult,
  reachTimeout,
  saveResult,
  scanPhoto,
  startStalledScan,
  takePhoto,
} from '../support/scanning';
import { fillStorage } from '../support/storage';

const SCROLLABLE = { isScrollable: true };

test('Capture', async ({ phone }) => {
  await phone.launch('/capture?kind=face');
  await waitForCamera(phone);
  await phone.takeScreenshots('capture');

  await choosePhoto(phone, 'twoFaces');
  await getButton(phone, 'common.retake').waitFor();
  await phone.takeScreenshots('capture-two-faces');
  await getButton(phone, 'common.retake').click();

  await takePhoto(phone);
  await saveResult(phone);
  await phone.launch('/capture?kind=face');
  await phone.page.getByRole('switch').click();
  await waitForCamera(phone);
  await phone.takeScreenshots('capture-outline');

  await phone.launch('/capture?kind=skin');
  await waitForCamera(phone);
  await phone.takeScreenshots('capture-skin');
  await choosePhoto(phone, 'greyscale');
  await getButton(phone, 'common.retake').waitFor();
  await phone.takeScreenshots('capture-greyscale');

  await fillStorage(phone);
  await choosePhoto(phone, 'astronaut');
  await getHeading(phone, 'rejections.storage_full.title').waitFor();
  await phone.takeScreenshots('capture-storage-full');
});

test('Capture without a camera', async ({ createPhone, phone }) => {
  const deniedPhone = await createPhone({ hasCameraPermission: false });
  await deniedPhone.launch('/capture');
  await getHeading(deniedPhone, 'capture.deniedTitle').waitFor();
  await deniedPhone.takeScreenshots('capture-denied');

  await breakCamera(phone);
  await phone.launch('/capture');
  await getHeading(phone, 'capture.unavailableTitle').waitFor();
  await phone.takeScreenshots('capture-unavailable');
});

test('Analyzing and a pending Face Result', async ({ phone }) => {
  await startStalledScan(phone);
  await phone.takeScreenshots('analyzing');
  await reachTimeout(phone);
  await phone.takeScreenshots('analyzing-timeout');
  await getButton(phone, 'analyzing.finishLater').click();
  await getButton(phone, 'common.save').waitFor();
  await phone.takeScreenshots('face-result-pending', SCROLLABLE);
});

test('Face Result', async ({ phone }) => {
  await addHistory(phone, 'face', [{ beautyScore: 71 }], 14);
  await openResult(phone, 'face', 'astronaut');
  await phone.takeScreenshots('face-result', SCROLLABLE);

  await getButton(phone, 'result.export').first().click();
  await phone.takeScreenshots('face-result-export');
  await getButton(phone, 'common.close').click();

  await getButton(phone, 'common.back').click();
  await phone.takeScreenshots('face-result-leave');
  await getButton(phone, 'common.cancel').click();

  await addPlainScans(phone, 499);
  await getButton(phone, 'common.save').click();
  await phone.takeScreenshots('face-result-limit');

  await phone.launch('/scan/unknown');
  await phone.takeScreenshots('result-missing');
});

test('Face Result with hidden scores', async ({ createPhone }) => {
  const phone = await createPhone({ settings: { hideBeautyScores: true } });
  await openResult(phone, 'face', 'hopper');
  await saveResult(phone);
  await phone.takeScreenshots('face-result-hidden-score', SCROLLABLE);
  await getButton(phone, 'result.export').first().click();
  await phone.takeScreenshots('face-result-export-hidden-score');
});

test('Skin Result', async ({ phone }) => {
  const history = [20, 26, 24].map(texture => ({ texture }));
  await addHistory(phone, 'skin', history, 7);
  await openResult(phone, 'skin', 'astronaut');
  await phone.takeScreenshots('skin-result', SCROLLABLE);
});

test('a pending and a refused Skin Result', async ({ phone }) => {
  await phone.launch('/capture?kind=skin');
  await goOffline(phone);
  await scanPhoto(phone, 'greyscale');
  await phone.takeScreenshots('skin-result-pending');
  await phone.context.setOffline(false);
  await getButton(phone, 'common.retake').waitFor();
  await phone.takeScreenshots('skin-result-rejected');
});
