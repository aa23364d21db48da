/** The lowest displayed values of the `medium` and `high` levels. */
const LEVEL_LIMITS = {
  symmetry: [88, 95],
  texture: [45, 65],
  evenness: [45, 65],
  redness: [35, 56],
  shine: [35, 56],
};

/**
 * @param {keyof typeof LEVEL_LIMITS} metricName
 * @param {number} value From 0 to 100.
 * @returns {'low' | 'medium' | 'high'} The key of the words for `value`.
 */
export function getLevel(metricName, value) {
  const [mediumLimit, highLimit] = LEVEL_LIMITS[metricName];
  const displayedValue = Math.round(value);
  if (displayedValue >= highLimit) return 'high';
  return displayedValue >= mediumLimit ? 'medium' : 'low';
}
