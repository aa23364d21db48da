import { getCenter, LANDMARKS } from './face/faceMesh';

/** Distance between the eye centres, and their height, as fractions of the view. */
const EYE_DISTANCE_FRACTION = 0.3;
const EYE_HEIGHT_FRACTION = 0.42;

function getPixelCenter(landmarks, photo, indices) {
  const [x, y] = getCenter(landmarks, indices);
  return { x: x * photo.width, y: y * photo.height };
}

/**
 * Positions a photo in a square view with the eyes level and at fixed points,
 * so that any two photos of a face coincide.
 *
 * @param {object} input
 * @param {number[][]} input.landmarks In 0-1 photo coordinates.
 * @param {import('./photoFraming').Size} input.photo
 * @param {number} input.viewSize
 * @returns {import('./photoFraming').Box & { rotation: number }} The photo's
 *   rectangle, and its rotation in radians about the rectangle's centre.
 */
export function computeAlignedFrame({ landmarks, photo, viewSize }) {
  // The person's right eye is on the left of the photo.
  const left = getPixelCenter(landmarks, photo, LANDMARKS.rightEyeCorners);
  const right = getPixelCenter(landmarks, photo, LANDMARKS.leftEyeCorners);
  const eyeDistance = Math.hypot(right.x - left.x, right.y - left.y);
  const scale = (EYE_DISTANCE_FRACTION * viewSize) / eyeDistance;
  const rotation = -Math.atan2(right.y - left.y, right.x - left.x);

  // Offset of the eyes' midpoint from the photo's centre, before rotation.
  const offsetX = ((left.x + right.x - photo.width) / 2) * scale;
  const offsetY = ((left.y + right.y - photo.height) / 2) * scale;
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  const centerX = viewSize / 2 - (offsetX * cosine - offsetY * sine);
  const centerY =
    viewSize * EYE_HEIGHT_FRACTION - (offsetX * sine + offsetY * cosine);

  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    x: centerX - width / 2,
    y: centerY - height / 2,
    width,
    height,
    rotation,
  };
}
