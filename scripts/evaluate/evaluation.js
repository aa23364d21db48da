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

const applyNoEdit = image => image;

/** What every table is computed from: the subjects, and their scans. */
export async function createEvaluation(datasetDirectory, { apiUrl } = {}) {
  const subjects = await loadSubjects(datasetDirectory);
  const scanner = await createScanner({ apiUrl });
  const scansByView = new Map();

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
    datasetDirectory,
    subjects,
    scanner,

    /**
     * Scans one view of every subject, in the order of `subjects`.
     * @param {'neutral' | 'smiling' | 'left' | 'right'} view
     * @param {PhotoEdit} [edit] A view is scanned once for each edit function.
     * @returns {Promise<object[]>} `subject` and the result of `scanPhoto`.
     */
    async scanView(view, edit = applyNoEdit) {
      if (!scansByView.has(view)) scansByView.set(view, new WeakMap());
      const scansByEdit = scansByView.get(view);
      if (!scansByEdit.has(edit)) {
        scansByEdit.set(edit, await scanEditedView(view, edit));
      }
      return scansByEdit.get(edit);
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
