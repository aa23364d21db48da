import { clamp } from './numbers';

/** @typedef {{ width: number, height: number }} Size */
/** @typedef {{ x: number, y: number, width: number, height: number }} Box */

/** Landmarks end at mid-forehead, so the head's centre is above their box's. */
const HEAD_CENTER_Y = 0.38;

/** Returns the smallest scale at which `photo` covers `view`. */
export function getCoverScale(photo, view) {
  return Math.max(view.width / photo.width, view.height / photo.height);
}

/**
 * Scales and positions a photo so that it covers a view, with the head as
 * close to the view's centre as the photo's edges allow.
 *
 * @param {object} input
 * @param {Size} input.view
 * @param {Size} input.photo
 * @param {Box} input.faceBox in 0-1 photo coordinates
 * @param {number} input.zoom fraction of the view that `faceBox` spans on its
 *   limiting axis; exceeded when the photo would not cover the view otherwise
 * @returns {Box} the whole photo's rectangle in view coordinates
 */
export function computePhotoFrame({ view, photo, faceBox, zoom }) {
  const faceFitScale = Math.min(
    view.width / (faceBox.width * photo.width),
    view.height / (faceBox.height * photo.height)
  );
  const scale = Math.max(getCoverScale(photo, view), zoom * faceFitScale);
  const width = photo.width * scale;
  const height = photo.height * scale;
  const headX = (faceBox.x + faceBox.width / 2) * width;
  const headY = (faceBox.y + faceBox.height * HEAD_CENTER_Y) * height;
  return {
    x: clamp(view.width / 2 - headX, view.width - width, 0),
    y: clamp(view.height / 2 - headY, view.height - height, 0),
    width,
    height,
  };
}

/**
 * @param {Box} frame result of `computePhotoFrame`
 * @param {[number, number]} point in 0-1 photo coordinates
 * @returns {[number, number]} the point in view coordinates
 */
export function mapPointToView(frame, [x, y]) {
  return [frame.x + x * frame.width, frame.y + y * frame.height];
}
