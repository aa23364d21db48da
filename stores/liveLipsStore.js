import { createStore } from 'zustand/vanilla';

/** A face that is lost for less than this does not count as missing. */
const FACE_TIMEOUT_MS = 500;

/**
 * The lips in the latest camera frame. Only the overlay selects `lips`, so the
 * rest of the screen does not render for each frame. `faceStatus` is
 * `starting`, `found` or `missing`.
 */
export function createLiveLipsStore() {
  let lastFoundAt = null;
  return createStore(set => ({
    lips: null,
    faceStatus: 'starting',

    /** @param {import('../utils/lipstick/lipFitting').Lips | null} lips */
    receiveLips(lips) {
      const now = Date.now();
      if (lips !== null || lastFoundAt === null) lastFoundAt = now;
      if (lips !== null) set({ lips, faceStatus: 'found' });
      else if (now - lastFoundAt < FACE_TIMEOUT_MS) set({ lips });
      else set({ lips, faceStatus: 'missing' });
    },

    /** Forgets the last frame, when the camera stops. */
    reset() {
      lastFoundAt = null;
      set({ lips: null, faceStatus: 'starting' });
    },
  }));
}
