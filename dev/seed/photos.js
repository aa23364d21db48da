import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { createScanner } from '../../scripts/scanner';
import { buildPhoto, PHOTO_NAMES } from '../../tests/support/photos';

const FIXTURE_PHOTOS = ['astronaut', 'hopper', 'mirrored', 'warmLight'];
const PHOTO_FILE_PATTERN = /\.(jpe?g|png|webp)$/i;

let scannerPromise = null;
const measurementsByPhoto = new Map();

async function scanPhoto(photo) {
  scannerPromise ??= createScanner();
  const source = PHOTO_NAMES.includes(photo) ? await buildPhoto(photo) : photo;
  return (await scannerPromise).scanPhoto(source);
}

/**
 * Runs the app's face pipeline, once for each photo in this process.
 *
 * @param {string | Uint8Array} photo A test photo's name, a path or a file's bytes.
 */
export function measurePhoto(photo) {
  if (!measurementsByPhoto.has(photo)) {
    measurementsByPhoto.set(photo, scanPhoto(photo));
  }
  return measurementsByPhoto.get(photo);
}

/**
 * Returns up to `maxCount` photos of `directory` that pass the capture checks,
 * or the committed fixtures without a directory.
 *
 * @param {string | undefined} directory
 * @param {number} maxCount
 */
export async function listSeedPhotos(directory, maxCount) {
  if (!directory) {
    return FIXTURE_PHOTOS;
  }
  const fileNames = (await readdir(directory))
    .filter(fileName => PHOTO_FILE_PATTERN.test(fileName))
    .sort();
  const photos = [];
  for (const fileName of fileNames) {
    const photo = path.resolve(directory, fileName);
    const { rejection } = await measurePhoto(photo);
    if (rejection) {
      console.warn(`The seed omits ${fileName}: ${rejection}`);
    } else if (photos.push(photo) === maxCount) {
      break;
    }
  }
  if (photos.length === 0) {
    throw new Error(`No photo in ${directory} passes the capture checks`);
  }
  return photos;
}
