/** Saved face and skin scans per user. The server enforces the same value. */
export const MAX_SAVED_SCANS = 500;

/** User-perceived characters in a routine note. The server enforces the same value. */
export const MAX_NOTE_LENGTH = 200;
