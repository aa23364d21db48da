import attractivenessHead from '../../server/classifiers/models/attractiveness_head.json';
import { computeBeautyScore } from '../../utils/face/beautyScore';
import { predictAttractiveness } from '../fit/attractivenessHead';
import { isAccepted, pairAcceptedScans } from './evaluation';
import {
  changeExposure,
  compressPhoto,
  mirrorPhoto,
  rotatePhoto,
} from './photoEdits';
import { formatCount, formatQuantiles } from './tables';

/** The second photo of each pair, as a view and an edit. */
const CHANGES = {
  Smiling: ['smiling'],
  Mirrored: ['neutral', mirrorPhoto],
  'Tilted by 10°': ['neutral', rotatePhoto(10)],
  'Reduced to 480 px': ['neutral', image => image.resize(480)],
  'JPEG quality 60': ['neutral', compressPhoto(60)],
  'One stop darker': ['neutral', changeExposure(-1)],
};

const METRICS = {
  Symmetry: ({ face }) => face.symmetry,
  'Golden deviation': ({ face }) => face.goldenDeviationPct,
  'Beauty score': ({ face, embedding }) =>
    computeBeautyScore({
      ...face,
      attractiveness: predictAttractiveness(attractivenessHead, embedding),
    }),
};

function formatMetrics(formatMetric) {
  return Object.fromEntries(
    Object.entries(METRICS).map(([name, getValue]) => [
      name,
      formatMetric(getValue),
    ])
  );
}

function createDistributionRow(neutralScans) {
  const scans = neutralScans.filter(isAccepted);
  return formatMetrics(getValue =>
    formatQuantiles(scans.map(getValue), [0.05, 0.5, 0.95])
  );
}

function createChangeRow(change, pairs) {
  return {
    Change: change,
    ...formatMetrics(getValue =>
      formatQuantiles(
        pairs.map(([a, b]) => Math.abs(getValue(a) - getValue(b))),
        [0.5, 0.95]
      )
    ),
    'Same shape': formatCount(
      pairs,
      ([a, b]) => a.face.faceShape === b.face.faceShape
    ),
  };
}

/** @param {import('./evaluation').Evaluation} evaluation */
export async function createStabilityTables({ scanView }) {
  const neutralScans = await scanView('neutral');
  const changeRows = [];
  for (const [change, [view, edit]] of Object.entries(CHANGES)) {
    const pairs = pairAcceptedScans(neutralScans, await scanView(view, edit));
    changeRows.push(createChangeRow(change, pairs));
  }
  return [
    {
      title: 'Neutral photos: 5th / 50th / 95th percentile',
      rows: [createDistributionRow(neutralScans)],
    },
    {
      title: 'Change from the neutral photo: median / 95th percentile',
      rows: changeRows,
    },
  ];
}
