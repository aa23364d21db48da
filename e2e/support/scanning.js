import { buildPhoto } from '../../tests/support/photos';
import { waitForCamera } from './camera';
import { getButton, getHeading } from './controls';

export const ANALYSIS_URL = '**/ai/analyze';
const ANALYSIS_TIMEOUT_MS = 30_000;

/** Answers "Choose photo" on Capture with a photo of tests/support/photos.js. */
export async function choosePhoto(phone, name, options) {
  const button = getButton(phone, 'capture.choosePhoto');
  await phone.pickPhoto(button, await buildPhoto(name, options));
}

/** Presses the shutter once the preview's webcam delivers frames. */
export async function takePhoto(phone) {
  await waitForCamera(phone);
  await getButton(phone, 'capture.takePhoto').click();
}

/** Scans a photo from the open Capture screen, and waits for its result. */
export async function scanPhoto(phone, name, options) {
  await choosePhoto(phone, name, options);
  await getButton(phone, 'common.save').waitFor();
}

/** Launches the app on Capture and scans a photo. */
export async function openResult(phone, kind, name, options) {
  await phone.launch(`/capture?kind=${kind}`);
  await scanPhoto(phone, name, options);
}

/** Saves the open scan or duel. */
export async function saveResult(phone) {
  await getButton(phone, 'common.save').click();
  await getButton(phone, 'result.saved').waitFor();
}

/** Starts a duel from the Face Duel screen, and waits for its result. */
export async function playDuel(phone, firstName, secondName) {
  await getButton(phone, 'duel.newDuel').click();
  await choosePhoto(phone, firstName);
  await getHeading(phone, 'duel.captureTitles.B').waitFor();
  await scanPhoto(phone, secondName);
}

/** Turns the network off, after the preview has downloaded its models. */
export async function goOffline({ context, page }) {
  await page.evaluate(() => globalThis.lumelaServices.faceAnalyzer.warmUp());
  await context.setOffline(true);
}

/**
 * Submits a face photo whose analysis requests get no response.
 *
 * @returns {Promise<() => void>} Lets the held and later requests through.
 */
export async function startStalledScan(phone) {
  await phone.page.clock.install();
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await phone.context.route(ANALYSIS_URL, async route => {
    await release;
    await route.continue();
  });
  await phone.launch('/capture?kind=face');
  const request = phone.page.waitForRequest(ANALYSIS_URL);
  await choosePhoto(phone, 'astronaut');
  await request;
  return releaseRequests;
}

/** Advances the clock of `startStalledScan` to the timeout. */
export async function reachTimeout(phone) {
  await phone.page.clock.fastForward(ANALYSIS_TIMEOUT_MS);
  await getButton(phone, 'common.retry').waitFor();
}
