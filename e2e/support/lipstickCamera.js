import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { buildPhoto } from '../../tests/support/photos';
import { getLaunchOptions } from './chromium';

const BUILD_DIRECTORY = path.resolve(__dirname, '../../build');
const FRAMES_PER_SECOND = 30;
const COVER = { width: 440, height: 480, channels: 3, background: '#4A3328' };

/**
 * Launches a Chromium whose camera loops: the astronaut for `faceSeconds`, then
 * the same picture with her face covered for `coveredSeconds`.
 *
 * @param {import('@playwright/test').BrowserType} chromium
 * @param {{faceSeconds: number, coveredSeconds: number}} durations
 */
export async function launchCameraBrowser(
  chromium,
  { faceSeconds, coveredSeconds }
) {
  const photo = await buildPhoto('astronaut');
  const cover = { input: { create: COVER }, left: 80, top: 100 };
  const face = await sharp(photo).jpeg().toBuffer();
  const covered = await sharp(photo).composite([cover]).jpeg().toBuffer();
  const videoPath = path.join(
    BUILD_DIRECTORY,
    `lipstick-${randomUUID()}.mjpeg`
  );
  await mkdir(BUILD_DIRECTORY, { recursive: true });
  await writeFile(videoPath, [
    ...Array(faceSeconds * FRAMES_PER_SECOND).fill(face),
    ...Array(coveredSeconds * FRAMES_PER_SECOND).fill(covered),
  ]);
  const browser = await chromium.launch(getLaunchOptions(videoPath));
  browser.on('disconnected', () => rmSync(videoPath, { force: true }));
  return browser;
}
