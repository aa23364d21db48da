/** Every stored photo is a JPEG with at most this many pixels on its long side. */
export const MAX_PHOTO_SIDE = 1280;

/** From 0 to 100. */
export const JPEG_QUALITY = 92;

/** The size at which a `width` x `height` image is stored; never larger. */
export function getBoundedSize({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(scale * width)),
    height: Math.max(1, Math.round(scale * height)),
  };
}
