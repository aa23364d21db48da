/**
 * @typedef {object} Metric
 * @property {string} name key in `METRICS` and in the `metrics` messages
 * @property {'face' | 'skin'} kind the kind of scan that has the metric
 * @property {number} decimals fraction digits shown
 * @property {boolean} isPercent whether the value is shown with a percent sign
 * @property {(scan: object) => number | null} readValue null while the value
 *   is pending, and for a scan of the other kind
 */

/** The upper end of the scale of every score. */
export const MAX_SCORE = 100;

function defineMetric(name, kind, { decimals = 0, isPercent = false } = {}) {
  const readValue = scan => scan[kind]?.[name] ?? null;
  return { name, kind, decimals, isPercent, readValue };
}

function defineProportion(name) {
  const readValue = scan => scan.face?.proportions[name] ?? null;
  return { ...defineMetric(name, 'face', { decimals: 2 }), readValue };
}

/** @type {Record<string, Metric>} The chartable metrics, in display order. */
export const METRICS = Object.fromEntries(
  [
    defineMetric('beautyScore', 'face'),
    defineMetric('symmetry', 'face'),
    defineMetric('goldenDeviationPct', 'face', {
      decimals: 1,
      isPercent: true,
    }),
    defineProportion('lengthWidth'),
    defineProportion('eyeSpacing'),
    defineProportion('noseLip'),
    defineProportion('lipChin'),
    defineMetric('texture', 'skin'),
    defineMetric('evenness', 'skin'),
    defineMetric('redness', 'skin'),
    defineMetric('shine', 'skin'),
  ].map(metric => [metric.name, metric])
);

/**
 * @param {'face' | 'skin'} kind
 * @returns {Metric[]}
 */
export function getMetricsOfKind(kind) {
  return Object.values(METRICS).filter(metric => metric.kind === kind);
}

/** Rounds `value` to the number that the app displays for `metric`. */
export function roundMetricValue(metric, value) {
  return Number(value.toFixed(metric.decimals));
}

/**
 * New minus old, from the displayed values, so the three numbers always agree.
 *
 * @param {Metric} metric
 * @returns {number | null} null when either scan lacks the value
 */
export function computeMetricDelta(metric, oldScan, newScan) {
  const oldValue = metric.readValue(oldScan);
  const newValue = metric.readValue(newScan);
  if (oldValue === null || newValue === null) return null;
  return roundMetricValue(
    metric,
    roundMetricValue(metric, newValue) - roundMetricValue(metric, oldValue)
  );
}
