/**
 * One Euro filter (Casiez, Roussel and Vogel, 2012): a low-pass filter whose
 * cutoff rises with speed, which removes jitter at rest and lag in motion.
 *
 * @typedef {object} OneEuroSettings
 * @property {number} minCutoff Cutoff at rest, in hertz.
 * @property {number} beta Added cutoff per unit of speed, in hertz.
 * @property {number} derivativeCutoff Cutoff of the speed estimate, in hertz.
 */

function getSmoothingFactor(cutoff, elapsedSeconds) {
  'worklet';
  return 1 / (1 + 1 / (2 * Math.PI * cutoff * elapsedSeconds));
}

/**
 * @param {number} length Number of values in a sample.
 * @param {OneEuroSettings} settings
 */
export function createOneEuroFilter(length, settings) {
  'worklet';
  return {
    settings,
    values: new Float32Array(length),
    velocities: new Float32Array(length),
    timestampMs: null,
  };
}

/** Makes the next sample pass unfiltered. */
export function resetOneEuroFilter(filter) {
  'worklet';
  filter.timestampMs = null;
}

/**
 * Replaces `sample` with its filtered values. All values share one cutoff,
 * from their root-mean-square speed, so a filtered contour keeps its shape.
 *
 * @param {ReturnType<typeof createOneEuroFilter>} filter
 * @param {Float32Array} sample
 * @param {number} timestampMs
 * @param {number} unit Length that counts as 1 in the speed.
 */
export function applyOneEuroFilter(filter, sample, timestampMs, unit) {
  'worklet';
  const { settings, values, velocities } = filter;
  const previousMs = filter.timestampMs;
  filter.timestampMs = timestampMs;
  if (previousMs === null) {
    values.set(sample);
    velocities.fill(0);
    return;
  }

  const elapsedSeconds = Math.max(timestampMs - previousMs, 1) / 1000;
  const velocityFactor = getSmoothingFactor(
    settings.derivativeCutoff,
    elapsedSeconds
  );
  let squaredSpeedSum = 0;
  for (let index = 0; index < values.length; index++) {
    const velocity = (sample[index] - values[index]) / elapsedSeconds;
    velocities[index] += velocityFactor * (velocity - velocities[index]);
    squaredSpeedSum += velocities[index] * velocities[index];
  }

  const speed = Math.sqrt(squaredSpeedSum / values.length) / unit;
  const factor = getSmoothingFactor(
    settings.minCutoff + settings.beta * speed,
    elapsedSeconds
  );
  for (let index = 0; index < values.length; index++) {
    values[index] += factor * (sample[index] - values[index]);
  }
  sample.set(values);
}
