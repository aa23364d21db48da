import { groupItems } from './dataset';
import { addCropAnalyses, SUBJECT_FILTERS } from './skinScans';
import { formatCount } from './tables';

const MOODS = ['calm', 'serious', 'happy', 'playful', 'tired', 'surprised'];

const EXPECTED_MOODS = {
  neutral: ['calm', 'serious'],
  smiling: ['happy', 'playful'],
};

/** A refused photo has no mood, so it counts against the expected ones. */
function createMoodRow(view, subjects, scans) {
  const counts = MOODS.map(mood => [
    mood,
    scans.filter(scan => scan.mood?.label === mood).length,
  ]);
  return {
    Photos: view,
    Subjects: subjects,
    Expected: formatCount(scans, scan =>
      EXPECTED_MOODS[view].includes(scan.mood?.label)
    ),
    ...Object.fromEntries(counts),
  };
}

/** @param {import('./evaluation').Evaluation} evaluation */
export async function createMoodTables({ scanner, scanView }) {
  const rows = [];
  for (const view of Object.keys(EXPECTED_MOODS)) {
    const scans = await addCropAnalyses(scanner, 'mood', await scanView(view));
    const subsets = [
      ['All', scans],
      ['Held out', scans.filter(SUBJECT_FILTERS.heldOut)],
      ...groupItems(scans, scan => scan.subject.ethnicity),
    ];
    rows.push(...subsets.map(subset => createMoodRow(view, ...subset)));
  }
  return [
    {
      title:
        'Mood: calm or serious is expected when neutral, happy or playful when smiling',
      rows,
    },
  ];
}
