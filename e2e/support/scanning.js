import { expect } from '@playwright/test';

import { buildPhoto } from '../../tests/support/photos';
import { buildFaceScan } from '../../tests/support/recordBuilders';

export const ANALYSIS_URL = '**/ai/analyze';
const ANALYSIS_TIMEOUT_MS = 30_000;

/** Returns the button labelled with the message `key`. */
export function getButton({ page, t }, key) {
  return page.getByRole('button', { name: t(key), exact: true });
}

/** Returns the heading with the message `key`. */
export function getHeading({ page, t }, key) {
  return page.getByRole('heading', { name: t(key), exact: true });
}

/** Presses the open dialog's button with the message `key`. */
export function answerDialog({ page, t }, key) {
  return getButton({ page: page.getByRole('dialog'), t }, key).click();
}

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

/** Waits until the viewfinder shows the webcam. */
export function waitForCamera({ page }) {
  return page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video && video.readyState === video.HAVE_ENOUGH_DATA;
  });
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

/** Makes every later write of a record fail, as on a full disk. */
export function fillStorage({ page }) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
}

/** Stores `count` saved scans without files. */
export function addPlainScans({ page }, count) {
  return page.evaluate(
    scans => globalThis.lumelaServices.records.putMany(scans),
    Array.from({ length: count }, () => buildFaceScan())
  );
}

/** Expects that the phone holds no record and no photo. */
export async function expectNothingStored(phone) {
  await expect.poll(phone.listRecords).toEqual([]);
  await expect.poll(() => listPhotoIds(phone)).toEqual([]);
}

/** Returns the IDs of the records that have files. */
export function listPhotoIds({ page }) {
  return page.evaluate(() => globalThis.lumelaServices.captureFiles.listIds());
}

/** Lets the permission request succeed, and every camera fail to start. */
export function breakCamera({ context }) {
  return context.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = constraints =>
      constraints.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('No camera', 'NotReadableError'));
  });
}

/** Stores moods as the sync restores them: complete, and without a photo. */
export function addRestoredMoods({ page }, labelsByDate) {
  const moods = Object.entries(labelsByDate).map(([date, label]) => ({
    id: crypto.randomUUID(),
    kind: 'mood',
    ownerId: null,
    saved: true,
    syncStatus: 'local',
    createdAt: new Date().toISOString(),
    capturedAt: `${date}T00:00:00.000Z`,
    date,
    analysisStatus: 'complete',
    analysisVersion: 1,
    rejectionReason: null,
    photo: null,
    faceBox: null,
    mood: { label, confidence: 0.8 },
  }));
  return page.evaluate(
    records => globalThis.lumelaServices.records.putMany(records),
    moods
  );
}
