// The detector finds faces from about 12% to 90% of its input's width. These
// regions bring smaller and larger faces into that range.
import { getLetterboxRegion } from './cropRegions';

const ZOOM_FACTORS = [1, 1.8, 2.6];
/** Above this ratio of short to long side, a short-side tile magnifies too little. */
const MAX_TILE_ASPECT_RATIO = 0.85;
const SQUARE_IMAGE_TILE_FRACTION = 0.65;
/** A face narrower than this fraction of a tile lies whole in one of the tiles. */
const MIN_TILE_OVERLAP = 0.2;
/** From this ratio of short to long side, two tiles overlap by half or more. */
const MIN_HALF_OVERLAP_ASPECT_RATIO = 2 / 3;

/** @returns {import('./cropRegions').Region[]} The image with ever wider margins. */
export function getZoomRegions(width, height) {
  const region = getLetterboxRegion(width, height);
  return ZOOM_FACTORS.map(factor => ({
    ...region,
    side: factor * region.side,
  }));
}

/** The centres of evenly spaced tiles that cover `length`. */
function getTileCenters(length, side) {
  const stepCount = Math.ceil(
    (length - side) / (side * (1 - MIN_TILE_OVERLAP))
  );
  const step = (length - side) / Math.max(1, stepCount);
  return Array.from(
    { length: stepCount + 1 },
    (_, index) => side / 2 + index * step
  );
}

/** @returns {import('./cropRegions').Region[]} Overlapping squares that cover the image. */
export function getTileRegions(width, height) {
  const shortSide = Math.min(width, height);
  const longSide = Math.max(width, height);
  const side =
    shortSide <= MAX_TILE_ASPECT_RATIO * longSide
      ? shortSide
      : SQUARE_IMAGE_TILE_FRACTION * longSide;
  return getTileCenters(height, side).flatMap(centerY =>
    getTileCenters(width, side).map(centerX => ({
      centerX,
      centerY,
      side,
      angle: 0,
    }))
  );
}

/**
 * Whether the tiles overlap so far that one of them shows at least three
 * quarters of any face that is smaller than a tile, as in a 3:4 photo.
 */
export function hasWideTileOverlap(width, height) {
  const aspectRatio = Math.min(width, height) / Math.max(width, height);
  return (
    aspectRatio >= MIN_HALF_OVERLAP_ASPECT_RATIO &&
    aspectRatio <= MAX_TILE_ASPECT_RATIO
  );
}
