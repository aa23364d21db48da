import { MAX_SCORE, roundMetricValue } from './metrics';
import { RETAKE_TOLERANCES } from './tolerances';

const STEP_MULTIPLIERS = [1, 2, 5, 10];

/** Returns the smallest round step that is at least `minStep`. */
function getRoundStep(minStep) {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude).find(
    step => step >= minStep
  );
}

/** Returns round, ascending values whose ends enclose `min` and `max`. */
function getTicks({ min, max, intervalCount, metric }) {
  const step = getRoundStep(
    Math.max((max - min) / intervalCount, 10 ** -metric.decimals)
  );
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) =>
    roundMetricValue(metric, (firstIndex + index) * step)
  );
}

/**
 * Lays out a metric on a time axis. The band is the retake tolerance around
 * the first value, so a point outside it differs from the first scan.
 *
 * @param {object} input
 * @param {import('./scanHistory').Scan[]} input.scans From `getTrendScans`; not empty.
 * @param {import('./metrics').Metric} input.metric
 * @param {number[]} input.markerTimes Times in milliseconds that the axis must include.
 * @param {number} input.intervalCount Approximate number of grid intervals.
 */
export function computeChartLayout(input) {
  const { scans, metric, markerTimes, intervalCount } = input;
  const points = scans.map(scan => ({
    id: scan.id,
    time: Date.parse(scan.capturedAt),
    value: roundMetricValue(metric, metric.readValue(scan)),
  }));
  const values = points.map(point => point.value);
  const tolerance = RETAKE_TOLERANCES[metric.name];
  const band = {
    min: Math.max(0, values[0] - tolerance),
    max: Math.min(MAX_SCORE, values[0] + tolerance),
  };
  const ticks = getTicks({
    min: Math.min(band.min, ...values),
    max: Math.max(band.max, ...values),
    intervalCount,
    metric,
  });

  const times = [...points.map(point => point.time), ...markerTimes];
  const startTime = Math.min(...times);
  const endTime = Math.max(...times);

  return {
    points,
    band,
    ticks,
    startTime,
    endTime,
    /** 0 at the left edge, 1 at the right; 0.5 when all times are equal. */
    getXFraction: time =>
      endTime === startTime ? 0.5 : (time - startTime) / (endTime - startTime),
    /** 0 at the bottom edge, 1 at the top. */
    getYFraction: value => (value - ticks[0]) / (ticks.at(-1) - ticks[0]),
  };
}

/**
 * @param {ReturnType<typeof computeChartLayout>} layout
 * @param {number} xFraction
 * @returns {string} ID of the scan whose point is horizontally nearest.
 */
export function findNearestScanId(layout, xFraction) {
  const getDistance = point =>
    Math.abs(layout.getXFraction(point.time) - xFraction);
  return layout.points.reduce((nearest, point) =>
    getDistance(point) <= getDistance(nearest) ? point : nearest
  ).id;
}
