/** Every reason for which the on-device checks refuse a photo. */
export const REJECTION_REASONS = [
  'face_count',
  'face_too_close',
  'face_too_small',
  'head_tilted',
  'head_turned',
  'image_too_small',
  'unreadable_image',
];

/** The photo cannot be measured; `reason` tells the user what to change. */
export class PhotoRejectedError extends Error {
  /**
   * @param {string} reason One of `REJECTION_REASONS`.
   * @param {{cause?: unknown}} [options]
   */
  constructor(reason, options) {
    super(`Photo rejected with reason ${reason}`, options);
    this.name = 'PhotoRejectedError';
    this.reason = reason;
  }
}

/** A rejection handler for an image decoder's promise. */
export function throwUnreadableImage(cause) {
  throw new PhotoRejectedError('unreadable_image', { cause });
}
