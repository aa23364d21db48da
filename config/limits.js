/** Saved face and skin scans per user. The server enforces the same value. */
export const MAX_SAVED_SCANS = 500;
