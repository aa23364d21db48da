import { z } from 'zod';

import { PhotoRejectedError } from '../../utils/face/photoRejection';
import { createTaskDeduplicator } from '../../utils/taskRunner';
import { parseStoredJson } from '../storedJson';

const CAPTURES_DIRECTORY = 'captures';
const arraySchema = z.array(z.unknown());

const getDirectory = id => `${CAPTURES_DIRECTORY}/${id}`;
const getPhotoPath = id => `${getDirectory(id)}/photo.jpg`;
const getLandmarksPath = id => `${getDirectory(id)}/landmarks.json`;
const getEmbeddingPath = id => `${getDirectory(id)}/embedding.json`;

/**
 * The photo, landmarks and embedding of each record, in a directory named by
 * the record's ID. A restored scan downloads its photo on first use.
 */
export function createCaptureFiles({ files, api, faceAnalyzer }) {
  const runDeduplicated = createTaskDeduplicator();

  async function downloadPhoto({ id, photoKey }) {
    const buffer = await api.request('GET', '/media/{key}', {
      params: { path: { key: photoKey } },
      parseAs: 'arrayBuffer',
    });
    await files.write(getPhotoPath(id), new Uint8Array(buffer));
  }

  /** Returns the photo's path, after downloading the photo if necessary. */
  async function ensurePhoto(record) {
    const path = getPhotoPath(record.id);
    if (record.photoKey && !(await files.exists(path))) {
      await runDeduplicated(record.id, () => downloadPhoto(record));
    }
    return path;
  }

  /** @returns {Promise<{ bytes: Uint8Array, width: number, height: number }>} */
  async function readPhoto(record) {
    const bytes = await files.readBytes(await ensurePhoto(record));
    return { ...record.photo, bytes };
  }

  /** @returns {Promise<unknown[] | null>} Null for a missing or corrupt file. */
  async function readArray(path) {
    const text = (await files.exists(path)) ? await files.readText(path) : null;
    return parseStoredJson(text, arraySchema);
  }

  /**
   * @returns {Promise<number[][]>} 468 points in 0-1 image coordinates.
   * @throws {PhotoRejectedError} When the file is missing or corrupt.
   */
  async function readLandmarks(record) {
    const landmarks = await readArray(getLandmarksPath(record.id));
    if (!landmarks) throw new PhotoRejectedError('unreadable_image');
    return landmarks;
  }

  /** Returns the embedding, which is computed from the photo on first use. */
  async function readEmbedding(record) {
    const path = getEmbeddingPath(record.id);
    const storedEmbedding = await readArray(path);
    if (storedEmbedding) {
      return storedEmbedding;
    }
    const embedding = await faceAnalyzer.computeEmbedding(
      await readPhoto(record),
      await readLandmarks(record)
    );
    await files.write(path, JSON.stringify(embedding));
    return embedding;
  }

  return {
    readPhoto,
    readLandmarks,
    readEmbedding,
    hasPhoto: id => files.exists(getPhotoPath(id)),
    listFileNames: id => files.listDirectory(getDirectory(id)),
    readFile: (id, fileName) =>
      files.readBytes(`${getDirectory(id)}/${fileName}`),
    getPhotoUri: async record => files.getUri(await ensurePhoto(record)),
    createPhotoUploadPart: async record =>
      files.createUploadPart(await ensurePhoto(record)),
    writePhoto: (id, bytes) => files.write(getPhotoPath(id), bytes),
    writeLandmarks: (id, landmarks) =>
      files.write(getLandmarksPath(id), JSON.stringify(landmarks)),
    listIds: () => files.listDirectory(CAPTURES_DIRECTORY),
    remove: id => files.removeDirectory(getDirectory(id)),
  };
}
