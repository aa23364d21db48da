import sharp from 'sharp';

import { createRgbaFrame } from '../../utils/lipstick/frameGeometry';

/** @param {Uint8Array} bytes An encoded image. */
export async function decodeFrame(bytes) {
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return createRgbaFrame(new Uint8Array(data), info);
}

/** The same picture as iOS delivers it: BGRA, with padded rows. */
export function convertToPaddedBgra(frame) {
  const bytesPerRow = frame.bytesPerRow + 32;
  const pixels = new Uint8Array(bytesPerRow * frame.height).fill(255);
  for (let row = 0; row < frame.height; row++) {
    for (let offset = 0; offset < frame.bytesPerRow; offset += 4) {
      for (let channel = 0; channel < 3; channel++) {
        pixels[row * bytesPerRow + offset + 2 - channel] =
          frame.pixels[row * frame.bytesPerRow + offset + channel];
      }
    }
  }
  return { ...frame, pixels, bytesPerRow, pixelFormat: 'rgb-bgra-8-bit' };
}

/** The picture moved `distance` pixels to the left; the rows wrap around. */
export function shiftFrame(frame, distance) {
  const pixels = new Uint8Array(frame.pixels.length);
  pixels.set(frame.pixels.subarray(4 * distance));
  return { ...frame, pixels };
}
