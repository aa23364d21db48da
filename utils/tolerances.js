import measuredTolerances from './retakeTolerances.json';

/** Absorbs the rounding error of a difference between two decimal values. */
const FLOAT_MARGIN = 1e-9;

/**
 * The largest change of each metric, in its own unit, that a retake of an
 * unchanged face explains. docs/skin-and-mood.md gives the method.
 * @type {Readonly<Record<string, number>>}
 */
export const RETAKE_TOLERANCES = Object.freeze(measuredTolerances);

/**
 * @param {string} metric A key of RETAKE_TOLERANCES.
 * @param {number} delta The new value minus the old one.
 * @returns {boolean} Whether the change is within normal variation.
 */
export function isWithinTolerance(metric, delta) {
  if (!Object.hasOwn(RETAKE_TOLERANCES, metric)) {
    throw new RangeError(`metric has no retake tolerance: ${metric}`);
  }
  return Math.abs(delta) <= RETAKE_TOLERANCES[metric] + FLOAT_MARGIN;
}
