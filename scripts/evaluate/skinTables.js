import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { getMetricsOfKind } from '../../utils/metrics';
import { getMean } from '../../utils/numbers';
import { groupItems, loadSelfie } from './dataset';
import { isAccepted, pairAcceptedScans } from './evaluation';
import { changeExposure, compressPhoto, mirrorPhoto } from './photoEdits';
import { addGlasses, changeLight, getFrameStyle } from './skinEdits';
import { addCropAnalyses, SUBJECT_FILTERS } from './skinScans';
import { getCorrelation, getStandardDeviation } from './statistics';
import { formatCount, formatQuantiles } from './tables';

const CHANGES = {
  'Half a stop brighter': changeExposure(0.5),
  'Half a stop darker': changeExposure(-0.5),
  'Warm cast': changeLight(0, 0.15),
  'Cool cast': changeLight(0, -0.15),
  'JPEG quality 75': compressPhoto(75),
  Mirrored: mirrorPhoto,
};

const SUBSETS = { 'Held out': SUBJECT_FILTERS.heldOut, All: () => true };

/** @param {(readValue: (scan: object) => number) => string} formatMetric */
function formatMetrics(formatMetric) {
  return Object.fromEntries(
    getMetricsOfKind('skin').map(({ name, readValue }) => [
      name,
      formatMetric(readValue),
    ])
  );
}

/** The one-way ICC(1,1), in which a shift between the two photos is an error. */
function getIntraclassCorrelation(pairs) {
  const between = 2 * getStandardDeviation(pairs.map(getMean)) ** 2;
  const within = getMean(pairs.map(([a, b]) => (a - b) ** 2 / 2));
  return (between - within) / (between + within);
}

function createReliabilityRows(neutralScans, smilingScans) {
  return Object.entries(SUBSETS).flatMap(([subset, isIncluded]) => {
    const scans = neutralScans.filter(isIncluded);
    const accepted = scans.filter(isAccepted);
    const pairs = pairAcceptedScans(scans, smilingScans.filter(isIncluded));
    return [
      {
        Figure: 'SD between people',
        Subjects: `${subset} (${accepted.length})`,
        ...formatMetrics(read =>
          getStandardDeviation(accepted.map(read)).toFixed(1)
        ),
      },
      {
        Figure: 'ICC, neutral against smiling',
        Subjects: `${subset} (${pairs.length})`,
        ...formatMetrics(read =>
          getIntraclassCorrelation(pairs.map(pair => pair.map(read))).toFixed(2)
        ),
      },
    ];
  });
}

function createChangeRow(change, pairs) {
  return {
    Change: change,
    ...formatMetrics(read =>
      formatQuantiles(
        pairs.map(([a, b]) => Math.abs(read(a) - read(b))),
        [0.5, 0.95],
        0
      )
    ),
    'Same tone': formatCount(pairs, ([a, b]) => a.skin.tone === b.skin.tone),
  };
}

function createEthnicityRows(scans) {
  const groups = groupItems(scans, scan => scan.subject.ethnicity);
  return [...groups].map(([ethnicity, members]) => ({
    Ethnicity: `${ethnicity} (${members.length})`,
    ...formatMetrics(read => getMean(members.map(read)).toFixed(0)),
  }));
}

function createCorrelationRows(scans) {
  return getMetricsOfKind('skin').map(({ name, readValue }) => ({
    Metric: name,
    ...formatMetrics(read =>
      getCorrelation(scans.map(readValue), scans.map(read)).toFixed(2)
    ),
  }));
}

function createRefusalRow(photos, scans) {
  const reasons = groupItems(
    scans.filter(scan => !isAccepted(scan)),
    scan => scan.rejection
  );
  return {
    Photos: photos,
    Refused: formatCount(scans, scan => !isAccepted(scan)),
    Reasons: [...reasons]
      .map(([reason, { length }]) => `${reason} (${length})`)
      .join(', '),
  };
}

function createGlassesRows(glassesScans) {
  const styledScans = glassesScans.map((scan, index) => ({
    ...scan,
    style: getFrameStyle(index).name,
  }));
  return [...groupItems(styledScans, scan => scan.style)].map(
    ([style, scans]) => createRefusalRow(`Glasses: ${style}`, scans)
  );
}

async function createCompositeRows({ datasetDirectory, scanner }) {
  const directory = path.join(datasetDirectory, 'composite');
  const names = (await readdir(directory)).filter(name =>
    name.endsWith('.jpg')
  );
  const rows = [];
  for (const name of names.sort()) {
    const photoPaths = { composite: path.join(directory, name) };
    const photo = await loadSelfie({ photoPaths }, 'composite');
    const [scan] = await addCropAnalyses(scanner, 'skin', [
      await scanner.scanPhoto(photo),
    ]);
    rows.push({ Composite: name, Tone: scan.rejection ?? scan.skin.tone });
  }
  return rows;
}

/** @param {import('./evaluation').Evaluation} evaluation */
export async function createSkinTables(evaluation) {
  const { scanner, scanView } = evaluation;
  const scanSkin = async (view, edit) =>
    addCropAnalyses(scanner, 'skin', await scanView(view, edit));
  const neutralScans = await scanSkin('neutral');
  const smilingScans = await scanSkin('smiling');
  const acceptedScans = neutralScans.filter(isAccepted);

  const changeRows = [];
  const editedScans = [];
  for (const [change, edit] of Object.entries(CHANGES)) {
    const scans = await scanSkin('neutral', edit);
    changeRows.push(
      createChangeRow(change, pairAcceptedScans(neutralScans, scans))
    );
    editedScans.push(...scans);
  }
  const glassesScans = await scanSkin('neutral', addGlasses(neutralScans));

  return [
    {
      title: 'Skin: spread and repeatability',
      rows: createReliabilityRows(neutralScans, smilingScans),
    },
    {
      title: 'Skin: change from the neutral photo, median / 95th percentile',
      rows: changeRows,
    },
    {
      title: 'Skin: means by ethnicity',
      rows: createEthnicityRows(acceptedScans),
    },
    { title: 'Skin: correlations', rows: createCorrelationRows(acceptedScans) },
    {
      title: 'Skin: refusals',
      rows: [
        createRefusalRow('Neutral and smiling', [
          ...neutralScans,
          ...smilingScans,
        ]),
        createRefusalRow('Changed light or encoding', editedScans),
        ...createGlassesRows(glassesScans),
      ],
    },
    {
      title: 'Skin: tone of the composites',
      rows: await createCompositeRows(evaluation),
    },
  ];
}
