/** Returns `value`, limited to the range from `min` to `max`. */
export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values) {
  return getSum(values) / values.length;
}

export function roundTo(value, decimalCount) {
  const factor = 10 ** decimalCount;
  // Adding 0 turns -0 into 0, which is what a JSON round trip gives.
  return Math.round(value * factor) / factor + 0;
}

export function toDegrees(radians) {
  return (radians * 180) / Math.PI;
}
