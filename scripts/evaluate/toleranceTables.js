import { computeBeautyScore } from '../../utils/face/beautyScore';
import { computeMetricDelta, METRICS } from '../../utils/metrics';
import { getMean } from '../../utils/numbers';
import { isWithinTolerance, RETAKE_TOLERANCES } from '../../utils/tolerances';
import { isAccepted, pairAcceptedScans } from './evaluation';
import { addRedPatch, simulateRetake } from './skinEdits';
import { addCropAnalyses, SUBJECT_FILTERS } from './skinScans';
import { formatCount, formatQuantiles } from './tables';

/** 97.5% of a centred normal distribution lies within this many SDs. */
const COVERAGE_FACTOR = 2.24;

/** Completes scans with the server's results, as the app stores them. */
async function addServerResults(scanner, scans) {
  const scoredScans = [];
  for (const scan of scans) {
    if (!isAccepted(scan)) {
      scoredScans.push(scan);
      continue;
    }
    const attractiveness = await scanner.requestAttractiveness(scan);
    const beautyScore = computeBeautyScore({ ...scan.face, attractiveness });
    scoredScans.push({ ...scan, face: { ...scan.face, beautyScore } });
  }
  return addCropAnalyses(scanner, 'skin', scoredScans);
}

/** @returns {number[]} The deltas that Compare would show for those subjects. */
function getDeltas(metric, [oldScans, newScans], isIncluded) {
  return pairAcceptedScans(
    oldScans.filter(isIncluded),
    newScans.filter(isIncluded)
  ).map(pair => computeMetricDelta(metric, ...pair));
}

/** Scales the root mean square of `deltas`, rounding up to a displayed value. */
function fitTolerance({ decimals }, deltas) {
  const rootMeanSquare = Math.sqrt(getMean(deltas.map(delta => delta ** 2)));
  const factor = 10 ** decimals;
  return Math.ceil(COVERAGE_FACTOR * rootMeanSquare * factor) / factor;
}

function createToleranceRow(metric, retakes) {
  return {
    Metric: metric.name,
    Measured: fitTolerance(
      metric,
      getDeltas(metric, retakes, SUBJECT_FILTERS.fitting)
    ),
    'In the app': RETAKE_TOLERANCES[metric.name],
    'Held-out deltas inside': formatCount(
      getDeltas(metric, retakes, SUBJECT_FILTERS.heldOut),
      delta => isWithinTolerance(metric.name, delta)
    ),
  };
}

function createRedPatchRow(retakes) {
  const deltas = getDeltas(METRICS.redness, retakes, SUBJECT_FILTERS.heldOut);
  return {
    'Redness delta, 5th / 50th / 95th percentile': formatQuantiles(
      deltas,
      [0.05, 0.5, 0.95],
      0
    ),
    'Above the tolerance': formatCount(
      deltas,
      delta => delta > 0 && !isWithinTolerance('redness', delta)
    ),
  };
}

/** @param {import('./evaluation').Evaluation} evaluation */
export async function createToleranceTables({ scanner, scanView }) {
  const scanWithServer = async (view, edit) =>
    addServerResults(scanner, await scanView(view, edit));
  const drawPatch = addRedPatch(await scanView('smiling'));
  const neutralScans = await scanWithServer('neutral');
  const retakeScans = await scanWithServer('smiling', simulateRetake);
  const patchScans = await scanWithServer(
    'smiling',
    async (image, subjectIndex) =>
      simulateRetake(await drawPatch(image, subjectIndex), subjectIndex)
  );
  return [
    {
      title: 'Retake tolerances',
      rows: Object.values(METRICS).map(metric =>
        createToleranceRow(metric, [neutralScans, retakeScans])
      ),
    },
    {
      title: 'Held-out retakes with a red patch',
      rows: [createRedPatchRow([neutralScans, patchScans])],
    },
  ];
}
