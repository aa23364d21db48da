// Worklets are not hoisted: every function is defined above its callers.
import { getCropToImageMatrix } from '../face/cropRegions';
import { BYTES_PER_PIXEL, getRedOffset } from './frameGeometry';

/**
 * A rectangle of a frame, copied so that it outlives the camera buffer.
 * @typedef {object} Patch
 * @property {Uint8Array} pixels Unpadded rows; may be longer than they need.
 * @property {number} redOffset
 * @property {number} x
 * @property {number} y
 * @property {number} width
 * @property {number} height
 */

/**
 * @param {number} size Side of the model's square RGB input.
 * @param {number} minValue The value of black; white is 1.
 */
export function createModelInput(size, minValue) {
  'worklet';
  const levels = new Float32Array(256);
  for (let level = 0; level < 256; level++) {
    levels[level] = minValue + ((1 - minValue) * level) / 255;
  }
  return { size, levels, values: new Float32Array(3 * size * size) };
}

/**
 * Fills `input.values` with the nearest pixels of a rotated region; pixels
 * outside the frame are black. This loop dominates the frame time on an engine
 * without a JIT, so it makes no call and no allocation.
 *
 * @param {ReturnType<typeof createModelInput>} input
 * @param {import('./frameGeometry').Frame} frame
 * @param {import('../face/cropRegions').Region} region
 */
export function sampleRegion(input, frame, region) {
  'worklet';
  const { size, levels, values } = input;
  const { pixels, width, height, bytesPerRow } = frame;
  const bytesPerPixel = BYTES_PER_PIXEL;
  const redOffset = getRedOffset(frame);
  const blueOffset = 2 - redOffset;
  const matrix = getCropToImageMatrix(region, size);
  const stepX = matrix[0];
  const stepY = matrix[3];
  let index = 0;
  for (let row = 0; row < size; row++) {
    let x = stepX / 2 + matrix[1] * (row + 0.5) + matrix[2];
    let y = stepY / 2 + matrix[4] * (row + 0.5) + matrix[5];
    for (const rowEnd = index + 3 * size; index < rowEnd; index += 3) {
      if (x >= 0 && y >= 0 && x < width && y < height) {
        const offset = (y | 0) * bytesPerRow + (x | 0) * bytesPerPixel;
        values[index] = levels[pixels[offset + redOffset]];
        values[index + 1] = levels[pixels[offset + 1]];
        values[index + 2] = levels[pixels[offset + blueOffset]];
      } else {
        values[index] = values[index + 1] = values[index + 2] = levels[0];
      }
      x += stepX;
      y += stepY;
    }
  }
}

/**
 * Copies the part of `bounds` that lies inside the frame.
 *
 * @param {import('./frameGeometry').Frame} frame
 * @param {{x: number, y: number, width: number, height: number}} bounds
 * @param {Uint8Array} buffer Reused when it is long enough.
 * @returns {Patch | null} Null when `bounds` is outside the frame.
 */
export function copyPatch(frame, bounds, buffer) {
  'worklet';
  const x = Math.max(0, Math.floor(bounds.x));
  const y = Math.max(0, Math.floor(bounds.y));
  const width = Math.min(frame.width, Math.ceil(bounds.x + bounds.width)) - x;
  const height =
    Math.min(frame.height, Math.ceil(bounds.y + bounds.height)) - y;
  if (width <= 0 || height <= 0) return null;

  const rowLength = BYTES_PER_PIXEL * width;
  const pixels =
    buffer.length >= rowLength * height
      ? buffer
      : new Uint8Array(rowLength * height);
  for (let row = 0; row < height; row++) {
    const start = (y + row) * frame.bytesPerRow + BYTES_PER_PIXEL * x;
    pixels.set(
      frame.pixels.subarray(start, start + rowLength),
      row * rowLength
    );
  }
  return { pixels, redOffset: getRedOffset(frame), x, y, width, height };
}
