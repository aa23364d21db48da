import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import {
  AREAS,
  ASTRONAUT_SIZE,
  getColorChange,
  getMeanColor,
} from '../tests/lipstick/astronautAreas';
import { decodeFrame } from '../tests/lipstick/frames';
import { buildPhoto } from '../tests/support/photos';
import { listStreamActivity, recordCameraUse } from './support/camera';
import { expect, test } from './support/fixtures';
import { launchCameraBrowser } from './support/lipstickCamera';

const getButtonByName = (page, name) => page.getByRole('button', { name });
const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
const getLiveView = page => page.getByRole('img', { name: 'Live camera' });
const getPhotoView = page => page.getByRole('img', { name: 'Your photo' });

/** A screenshot of the live view, mapped back to the astronaut photo's pixels. */
async function readLiveView(page) {
  const screenshot = await sharp(await getLiveView(page).screenshot())
    .flop()
    .resize({ ...ASTRONAUT_SIZE, fit: 'contain' })
    .toBuffer();
  return decodeFrame(screenshot);
}

async function readOriginalView(page) {
  await getButtonByName(page, 'Original').hover();
  await page.mouse.down();
  await expect(page.getByText('Original')).toHaveCount(2);
  const view = await readLiveView(page);
  await page.mouse.up();
  await expect(page.getByText('Original')).toHaveCount(1);
  return view;
}

async function downloadPhoto(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButtonByName(page, buttonName).click();
  return decodeFrame(await readFile(await (await download).path()));
}

const isCameraRunning = async phone =>
  (await listStreamActivity(phone)).includes(true);

test('acceptance 8: gloss in red at 60% tints the lips live, and a covered face shows "Face the camera"', async ({
  createPhone,
  playwright,
}) => {
  const browser = await launchCameraBrowser(playwright.chromium, {
    faceSeconds: 10,
    coveredSeconds: 4,
  });
  const { page, launch } = await createPhone({ browser });
  await launch('/lipstick');
  await getRadio(page, 'Gloss').click();
  await getRadio(page, 'Scarlet').click();
  // The middle of the track, which runs from 20 to 100%.
  await page.getByRole('slider', { name: 'Opacity' }).click();
  await expect(page.getByText('60%')).toBeVisible();

  // The video loops, so an attempt can fall into its covered part.
  await expect(async () => {
    const original = await readOriginalView(page);
    const tinted = await readLiveView(page);
    const [red, green] = getMeanColor(tinted, AREAS.lipBody);
    expect(red / green).toBeGreaterThan(2);
    expect(getColorChange(original, tinted, AREAS.lipBody)).toBeGreaterThan(50);
    for (const area of [AREAS.leftCheek, AREAS.rightCheek, AREAS.chin]) {
      expect(getColorChange(original, tinted, area)).toBeLessThan(1);
    }
  }).toPass({ timeout: 60_000 });

  const message = page.getByText('Face the camera');
  await expect(message).toBeVisible({ timeout: 60_000 });
  await expect(getButtonByName(page, 'Take photo')).toBeDisabled();
  await expect(message).toBeHidden();
  await browser.close();
});

test('a guest who goes offline captures a look and saves it at the camera resolution', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.launch('/lipstick');
  await getButtonByName(page, 'Take photo').click();
  // The preview fetches its model files, which a phone has in its bundle.
  await expect(getPhotoView(page)).toBeVisible();
  await phone.context.setOffline(true);
  await getButtonByName(page, 'Retake').click();
  await getButtonByName(page, 'Take photo').click();

  const saved = await downloadPhoto(page, 'Save to gallery');
  expect(saved).toMatchObject({ width: 512, height: 600 });
  await expect(page.getByText('Saved to your gallery')).toBeVisible();
});

test('a custom colour, the style and the opacity are remembered after a restart', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.launch('/lipstick');
  await getRadio(page, 'Matte').click();
  await getButtonByName(page, 'Custom').click();
  await page.getByRole('slider', { name: 'Opacity' }).click();
  await page
    .getByLabel('Color wheel')
    .click({ position: { x: 60, y: 130 }, delay: 100 });
  await expect(page.getByText('Your color')).toBeVisible();
  await page.waitForFunction(() => !localStorage.settings.includes('#B3203A'));
  const hexColor = await page.getByText(/^#[0-9A-F]{6}$/).textContent();

  await phone.launch('/lipstick');
  await expect(getRadio(page, 'Matte')).toBeChecked();
  await expect(page.getByText('60%')).toBeVisible();
  await getButtonByName(page, 'Custom').click();
  await expect(page.getByText(hexColor)).toBeVisible();
});

test('without the camera permission, a library photo gets the look', async ({
  createPhone,
}) => {
  const { page, launch, pickPhoto } = await createPhone({
    hasCameraPermission: false,
  });
  await launch('/lipstick');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(getButtonByName(page, 'Open settings')).toBeVisible();

  await pickPhoto(
    getButtonByName(page, 'Choose photo'),
    await buildPhoto('cat')
  );
  await expect(page.getByText('No face found in that photo')).toBeVisible();

  const photo = await buildPhoto('astronaut');
  await pickPhoto(getButtonByName(page, 'Choose photo'), photo);
  const shared = await downloadPhoto(page, 'Share');
  const original = await decodeFrame(photo);
  expect(getColorChange(original, shared, AREAS.lipBody)).toBeGreaterThan(50);
  expect(getColorChange(original, shared, AREAS.leftCheek)).toBeLessThan(2);
});

test('the camera stops in the background and when the screen closes', async ({
  phone,
}) => {
  const { page } = phone;
  await recordCameraUse(phone);
  const setVisibility = visibilityState =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  await phone.launch('/lipstick');
  await expect(getButtonByName(page, 'Take photo')).toBeEnabled();

  await setVisibility('hidden');
  await expect.poll(() => isCameraRunning(phone)).toBe(false);
  await setVisibility('visible');
  await expect.poll(() => isCameraRunning(phone)).toBe(true);
  await getButtonByName(page, 'Close').click();
  await expect.poll(() => isCameraRunning(phone)).toBe(false);
});
