import sharp from 'sharp';

import { createScanner } from '../scanner';
import { encodeLosslessly, loadSelfie, loadSubjects } from './dataset';

/**
 * Changes a photo before it is scanned.
 * @typedef {(image: import('sharp').Sharp, subjectIndex: number) => import('sharp').Sharp | Promise<import('sharp').Sharp>} PhotoEdit
 *
 * @typedef {Awaited<ReturnType<typeof createEvaluation>>} Evaluation
 * @typedef {{title: string, rows: Record<string, string | number>[]}} Table
 */

/** What every table is computed from: the subjects, and their scans. */
export async function createEvaluation(datasetDirectory, { apiUrl } = {}) {
  const subjects = await loadSubjects(datasetDirectory);
  const scanner = await createScanner({ apiUrl });
  const uneditedScans = new Map();

  /** @param {PhotoEdit} edit */
  async function scanEditedView(view, edit) {
    const scans = [];
    for (const [index, subject] of subjects.entries()) {
      const image = await edit(sharp(await loadSelfie(subject, view)), index);
      const scan = await scanner.scanPhoto(await encodeLosslessly(image));
      scans.push({ subject, ...scan });
    }
    return scans;
  }

  return {
    subjects,
    scanner,

    /**
     * Scans one view of every subject, in the order of `subjects`.
     * @param {'neutral' | 'smiling' | 'left' | 'right'} view
     * @param {PhotoEdit} [edit] Scans without one are computed only once.
     * @returns {Promise<object[]>} `subject` and the result of `scanPhoto`.
     */
    async scanView(view, edit) {
      if (edit) return scanEditedView(view, edit);
      if (!uneditedScans.has(view)) {
        uneditedScans.set(view, await scanEditedView(view, image => image));
      }
      return uneditedScans.get(view);
    },
  };
}

export function isAccepted(scan) {
  return scan.rejection === null;
}

/** @returns {object[][]} Each subject's two scans, where both were accepted. */
export function pairAcceptedScans(firstScans, secondScans) {
  return firstScans
    .map((scan, index) => [scan, secondScans[index]])
    .filter(pair => pair.every(isAccepted));
}
