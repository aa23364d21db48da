import { getLandmarkBounds } from './landmarkBounds';
import { PhotoRejectedError } from './photoRejection';

const MIN_IMAGE_SIDE = 480;
const MIN_FACE_WIDTH = 0.35;
const MAX_ROLL_DEGREES = 15;
const MAX_YAW_DEGREES = 10;

/** With less of the face box inside the frame, the outline is a guess. */
const MIN_VISIBLE_FRACTION = 0.7;
/** Below this width, skin texture is too close to the pixel size. */
const ADVISED_FACE_WIDTH_PX = 320;
/** A wider face is close enough to the lens for perspective to distort it. */
const MAX_ADVISED_FACE_WIDTH = 0.85;
const MIN_ADVISED_BRIGHTNESS = -2;
const MIN_ADVISED_SHARPNESS = -1.2;
/** Narrower eyes show too little sclera for `brightness` to follow the light. */
const MIN_EYE_APERTURE = 0.22;

/** The fraction of the landmarks' box that lies inside the unit frame. */
function getVisibleFraction(landmarks) {
  const { x, y, width, height } = getLandmarkBounds(landmarks);
  const getInsideFraction = (start, length) =>
    1 - (Math.max(0, -start) + Math.max(0, start + length - 1)) / length;
  return getInsideFraction(x, width) * getInsideFraction(y, height);
}

/** @throws {PhotoRejectedError} */
export function checkImageSize(width, height) {
  if (Math.min(width, height) < MIN_IMAGE_SIDE) {
    throw new PhotoRejectedError('image_too_small');
  }
}

/**
 * @param {number[][]} landmarks From 0 to 1 inside the image.
 * @param {{faceWidth: number, roll: number, yaw: number}} conditions
 * @throws {PhotoRejectedError}
 */
export function checkFraming(landmarks, { faceWidth, roll, yaw }) {
  if (getVisibleFraction(landmarks) < MIN_VISIBLE_FRACTION) {
    throw new PhotoRejectedError('face_too_close');
  }
  if (faceWidth < MIN_FACE_WIDTH) {
    throw new PhotoRejectedError('face_too_small');
  }
  if (Math.abs(roll) >= MAX_ROLL_DEGREES) {
    throw new PhotoRejectedError('head_tilted');
  }
  if (Math.abs(yaw) > MAX_YAW_DEGREES) {
    throw new PhotoRejectedError('head_turned');
  }
}

/**
 * What would improve a photo that passed the checks.
 * @param {number[][]} landmarks From 0 to 1 inside the image.
 * @param {{faceWidth: number, faceWidthPx: number, brightness: number, sharpness: number, eyeAperture: number}} conditions
 * @returns {('too_dark' | 'blurred' | 'move_closer' | 'move_back')[]}
 */
export function getCaptureAdvice(landmarks, conditions) {
  const { faceWidth, faceWidthPx, brightness, sharpness, eyeAperture } =
    conditions;
  const isTooClose =
    faceWidth > MAX_ADVISED_FACE_WIDTH || getVisibleFraction(landmarks) < 1;
  const advice = [];
  if (brightness < MIN_ADVISED_BRIGHTNESS && eyeAperture >= MIN_EYE_APERTURE) {
    advice.push('too_dark');
  }
  if (sharpness < MIN_ADVISED_SHARPNESS) advice.push('blurred');
  if (isTooClose) advice.push('move_back');
  else if (faceWidthPx < ADVISED_FACE_WIDTH_PX) advice.push('move_closer');
  return advice;
}
