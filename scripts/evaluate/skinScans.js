// Scans that also went through the server, and the split of the subjects.
import { isAccepted } from './evaluation';

/**
 * The server's constants and the tolerances are fitted on the odd rows of
 * london.csv (zero-based), so the even rows are held out.
 * @type {Record<string, (item: unknown, subjectIndex: number) => boolean>}
 */
export const SUBJECT_FILTERS = {
  fitting: (_, subjectIndex) => subjectIndex % 2 === 1,
  heldOut: (_, subjectIndex) => subjectIndex % 2 === 0,
};

/**
 * Adds the server's analysis to each scan, as the property `kind`. When the
 * server refuses the photo, its reason becomes the scan's `rejection`.
 * @param {import('./evaluation').Evaluation['scanner']} scanner
 * @param {'skin' | 'mood'} kind
 * @param {object[]} scans
 */
export async function addCropAnalyses(scanner, kind, scans) {
  const analyzedScans = [];
  for (const scan of scans) {
    const { result, rejection } = isAccepted(scan)
      ? await scanner.requestCropAnalysis(kind, scan)
      : { result: null, rejection: scan.rejection };
    analyzedScans.push({ ...scan, [kind]: result, rejection });
  }
  return analyzedScans;
}
