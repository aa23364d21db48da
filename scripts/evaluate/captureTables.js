import { groupItems } from './dataset';
import { isAccepted } from './evaluation';
import { addSecondFace, changeExposure, zoomIn } from './photoEdits';
import { formatCount, formatQuantiles } from './tables';

function createOutcomeRow(photos, scans) {
  const outcomes = groupItems(scans, scan => scan.rejection ?? 'accepted');
  return {
    Photos: photos,
    Outcome: [...outcomes]
      .map(([outcome, members]) => `${outcome} ${members.length}`)
      .join(', '),
  };
}

async function createOutcomeRows({ subjects, scanView }, frontScans) {
  const cases = {
    'Three-quarter view': ['left'],
    'Second face at 1/3 of the size': [
      'neutral',
      addSecondFace(subjects, 1 / 3),
    ],
    'Second face at 1/4 of the size': [
      'neutral',
      addSecondFace(subjects, 1 / 4),
    ],
    'Face as wide as the photo': ['neutral', zoomIn(440)],
    'Face 1.5 times as wide as the photo': ['neutral', zoomIn(290)],
  };
  const rows = [createOutcomeRow('Front, neutral and smiling', frontScans)];
  for (const [photos, [view, edit]] of Object.entries(cases)) {
    rows.push(createOutcomeRow(photos, await scanView(view, edit)));
  }
  return rows;
}

async function createAdviceRows({ scanView }, frontScans) {
  const darkScans = await scanView('neutral', changeExposure(-3));
  const blurredScans = await scanView('neutral', image => image.blur(4));
  const getEthnicity = scan => scan.subject.ethnicity;

  return [...groupItems(frontScans.filter(isAccepted), getEthnicity)].map(
    ([ethnicity, scans]) => {
      const countAdvice = (allScans, ...advice) =>
        formatCount(
          allScans.filter(scan => getEthnicity(scan) === ethnicity),
          scan => scan.advice?.some(item => advice.includes(item))
        );
      const formatMedian = name =>
        formatQuantiles(
          scans.map(scan => scan.captureConditions[name]),
          [0.5],
          2
        );
      return {
        Group: ethnicity,
        'Median brightness': formatMedian('brightness'),
        'Median colour cast': formatMedian('colorCast'),
        'Advice on a good photo': countAdvice(scans, 'too_dark', 'blurred'),
        'Dark at 3 stops under': countAdvice(darkScans, 'too_dark'),
        'Blurred at sigma 4 px': countAdvice(blurredScans, 'blurred'),
      };
    }
  );
}

/** @param {import('./evaluation').Evaluation} evaluation */
export async function createCaptureTables(evaluation) {
  const frontScans = [
    ...(await evaluation.scanView('neutral')),
    ...(await evaluation.scanView('smiling')),
  ];
  return [
    {
      title: 'Capture checks',
      rows: await createOutcomeRows(evaluation, frontScans),
    },
    {
      title: 'Light and blur advice by group',
      rows: await createAdviceRows(evaluation, frontScans),
    },
  ];
}
