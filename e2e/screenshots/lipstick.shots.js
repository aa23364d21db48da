import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { launchCameraBrowser } from '../support/lipstickCamera';

test('lipstick try-on', async ({ createPhone, playwright }) => {
  const browser = await launchCameraBrowser(playwright.chromium, {
    faceSeconds: 1,
    coveredSeconds: 0,
  });
  const phone = await createPhone({ browser });
  const { page, t, launch, takeScreenshots } = phone;
  await launch('/lipstick');
  await page.getByRole('radio', { name: t('lipstick.styles.gloss') }).click();
  await expect(getButton(phone, 'lipstick.capture')).toBeEnabled();
  await takeScreenshots('lipstick-live');

  await getButton(phone, 'lipstick.custom').click();
  await takeScreenshots('lipstick-custom-color');

  await getButton(phone, 'lipstick.presets').click();
  await getButton(phone, 'lipstick.capture').click();
  await getButton(phone, 'lipstick.share').waitFor();
  await takeScreenshots('lipstick-photo');
  await browser.close();
});

test('lipstick without a face', async ({ createPhone, playwright }) => {
  const browser = await launchCameraBrowser(playwright.chromium, {
    faceSeconds: 0,
    coveredSeconds: 1,
  });
  const { page, t, launch, takeScreenshots } = await createPhone({ browser });
  await launch('/lipstick');
  await page.getByText(t('lipstick.faceTheCamera')).waitFor();
  await takeScreenshots('lipstick-no-face');
  await browser.close();
});

for (const [status, errorName] of [
  ['denied', 'NotAllowedError'],
  ['unavailable', 'NotFoundError'],
  ['failed', 'NotReadableError'],
]) {
  test(`lipstick with the camera ${status}`, async ({ phone }) => {
    await phone.page.addInitScript(name => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('No camera stream', name));
    }, errorName);
    await phone.launch('/lipstick');
    await phone.page
      .getByText(phone.t(`lipstick.cameraProblems.${status}.title`))
      .waitFor();
    await phone.takeScreenshots(`lipstick-camera-${status}`);
  });
}

test('lipstick while the camera starts', async ({ phone }) => {
  await phone.page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await phone.launch('/lipstick');
  await phone.takeScreenshots('lipstick-loading');
});
