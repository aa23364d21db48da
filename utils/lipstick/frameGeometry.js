// Tracking runs in the coordinates of the camera buffer. Rotation, mirroring
// and scaling are applied once, by the matrix that draws the overlay.

/**
 * @typedef {object} Frame
 * @property {Uint8Array} pixels Four bytes a pixel.
 * @property {number} width
 * @property {number} height
 * @property {number} bytesPerRow At least `4 * width`; rows may be padded.
 * @property {string} pixelFormat A key of `RED_OFFSETS`.
 * @property {'up' | 'right' | 'down' | 'left'} orientation Rotation of the
 *   buffer relative to the view; `right` is 90 degrees clockwise.
 * @property {boolean} isMirrored Whether the view shows the buffer mirrored.
 */

export const BYTES_PER_PIXEL = 4;
const RGBA_FORMAT = 'rgb-rgba-8-bit';

/** VisionCamera's four-byte formats. Android reports RGBX as `rgb-rgb-8-bit`. */
const RED_OFFSETS = {
  [RGBA_FORMAT]: 0,
  'rgb-rgb-8-bit': 0,
  'rgb-bgra-8-bit': 2,
};
const QUARTER_TURNS = { up: 0, right: 1, down: 2, left: 3 };

/**
 * @param {Frame} frame
 * @returns {number} Byte offset of red in a pixel. Green is at 1, and blue at
 *   2 minus the result.
 */
export function getRedOffset({ pixelFormat, width, bytesPerRow }) {
  'worklet';
  const redOffset = RED_OFFSETS[pixelFormat];
  if (redOffset === undefined || bytesPerRow < BYTES_PER_PIXEL * width) {
    throw new Error(
      `Unsupported frame: pixelFormat ${pixelFormat}, width ${width}, bytesPerRow ${bytesPerRow}`
    );
  }
  return redOffset;
}

/** @returns {number} Clockwise rotation of the buffer, in radians. */
export function getOrientationAngle(orientation) {
  'worklet';
  return (QUARTER_TURNS[orientation] * Math.PI) / 2;
}

/**
 * @param {Pick<Frame, 'width' | 'height' | 'orientation' | 'isMirrored'>} frame
 * @param {{width: number, height: number}} viewSize
 * @returns {number[]} The row-major 3x3 matrix from buffer pixels to a view
 *   that the upright frame covers, centred.
 */
export function getFrameToViewMatrix(frame, viewSize) {
  const isSideways = QUARTER_TURNS[frame.orientation] % 2 === 1;
  const scale = Math.max(
    viewSize.width / (isSideways ? frame.height : frame.width),
    viewSize.height / (isSideways ? frame.width : frame.height)
  );
  const scaleX = frame.isMirrored ? -scale : scale;
  const angle = getOrientationAngle(frame.orientation);
  const cosine = Math.round(Math.cos(angle));
  const sine = Math.round(Math.sin(angle));
  const createRow = (xFactor, yFactor, viewLength) => [
    xFactor,
    yFactor,
    (viewLength - xFactor * frame.width - yFactor * frame.height) / 2,
  ];
  return [
    ...createRow(scaleX * cosine, scaleX * sine, viewSize.width),
    ...createRow(-scale * sine, scale * cosine, viewSize.height),
    ...[0, 0, 1],
  ];
}

/** @returns {{width: number, height: number}} `size`, scaled to fit `bounds`. */
export function getContainedSize(size, bounds) {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height
  );
  return { width: scale * size.width, height: scale * size.height };
}

/** @returns {Frame} Upright, unpadded RGBA pixels as a frame. */
export function createRgbaFrame(pixels, { width, height }) {
  return {
    pixels,
    width,
    height,
    bytesPerRow: BYTES_PER_PIXEL * width,
    pixelFormat: RGBA_FORMAT,
    orientation: 'up',
    isMirrored: false,
  };
}
