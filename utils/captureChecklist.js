/** The checks that Capture shows, in the order in which they run. */
const CHECKS = [
  { name: 'oneFace', reasons: ['face_count'] },
  { name: 'distance', reasons: ['face_too_small', 'face_too_close'] },
  { name: 'headLevel', reasons: ['head_tilted', 'head_turned'] },
];

/** Failures that say nothing about the checks. */
const UNCHECKED_REASONS = [
  'image_too_small',
  'unreadable_image',
  'scan_failed',
];

/**
 * @param {string | null} reason Why the photo was refused; null before a photo.
 * @returns {{ name: string, status: 'unchecked' | 'passed' | 'failed' }[]}
 */
export function getChecklist(reason) {
  const isChecked = reason !== null && !UNCHECKED_REASONS.includes(reason);
  const failedIndex = CHECKS.findIndex(check => check.reasons.includes(reason));

  function getStatus(index) {
    if (index === failedIndex) return 'failed';
    const isReached = failedIndex === -1 || index < failedIndex;
    return isChecked && isReached ? 'passed' : 'unchecked';
  }

  return CHECKS.map(({ name }, index) => ({ name, status: getStatus(index) }));
}
