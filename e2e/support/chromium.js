import { copyFileSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const BUILD_DIRECTORY = path.resolve(__dirname, '../../build');
const DEFAULT_CAMERA_PHOTO = path.resolve(
  __dirname,
  '../../tests/fixtures/grace_hopper.jpg'
);

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name))
    ).find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

/** Chromium reads a JPEG as a one-frame video when its name ends in `.mjpeg`. */
function createDefaultCameraVideo() {
  const videoPath = path.join(BUILD_DIRECTORY, 'camera.mjpeg');
  if (!existsSync(videoPath)) {
    mkdirSync(BUILD_DIRECTORY, { recursive: true });
    copyFileSync(DEFAULT_CAMERA_PHOTO, videoPath);
  }
  return videoPath;
}

/**
 * Returns Playwright's launch options for the system's Chromium.
 *
 * @param {string} [cameraVideoPath] An `.mjpeg` file that the fake camera plays.
 */
export function getLaunchOptions(cameraVideoPath = createDefaultCameraVideo()) {
  return {
    executablePath: findChromium(),
    args: [
      '--enable-unsafe-swiftshader',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraVideoPath}`,
    ],
  };
}
