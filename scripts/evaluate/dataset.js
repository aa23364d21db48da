// Reads the Face Research Lab London Set; docs/face-scores.md gives the layout.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import sharp from 'sharp';

/** Each view's directory and file name suffix. */
const VIEWS = {
  neutral: ['neutral_front', '03'],
  smiling: ['smiling_front', '08'],
  left: ['neutral_left_3quarter', '02'],
  right: ['neutral_right_3quarter', '04'],
};

/** A 3:4 frame in which the face spans about half the width, as in a selfie. */
export const SELFIE_FRAME = { left: 255, top: 130, width: 840, height: 1120 };
const STUDIO_PHOTO_SIDE = 1350;

/**
 * @typedef {object} Subject
 * @property {string} id
 * @property {number} rating Mean attractiveness rating, from 1 to 7.
 * @property {string} sex
 * @property {string} ethnicity The first one that the subject named.
 * @property {Record<keyof typeof VIEWS, string>} photoPaths
 */

/** @returns {Promise<Subject[]>} */
export async function loadSubjects(datasetDirectory) {
  const csv = await readFile(path.join(datasetDirectory, 'london.csv'), 'utf8');
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  return data.map(row => ({
    id: row.face_id,
    rating: Number(row.mean_rating),
    sex: row.face_gender,
    ethnicity: row.face_eth.split('/')[0],
    photoPaths: Object.fromEntries(
      Object.entries(VIEWS).map(([view, [directory, suffix]]) => [
        view,
        path.join(datasetDirectory, directory, `${row.face_id}_${suffix}.jpg`),
      ])
    ),
  }));
}

/** Lossless, so that only the app's own normalisation compresses the photo. */
export function encodeLosslessly(image) {
  return image.tiff({ compression: 'none' }).toBuffer();
}

/** @returns {Promise<Buffer>} A subject's photo, cropped to selfie framing. */
export function loadSelfie(subject, view) {
  return encodeLosslessly(
    sharp(subject.photoPaths[view])
      .resize(STUDIO_PHOTO_SIDE)
      .extract(SELFIE_FRAME)
  );
}

/** The key of a subject's group, by sex and ethnicity. */
export function getDemographicGroup({ sex, ethnicity }) {
  return `${sex} ${ethnicity}`;
}

/** @returns {Map<string, T[]>} `items` by the key that `getKey` gives each. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return groups;
}
