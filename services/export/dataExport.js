import { formatCalendarDate } from '../../utils/calendarDate';
import { createCsvTables } from './csvTables';
import { createZipWriter } from './zipWriter';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * @typedef {object} ExportResult
 * @property {() => Promise<void>} share Hands the archive to the user.
 * @property {number} photoCount
 * @property {number} missingPhotoCount Photos that neither source supplied.
 */

const formatJson = value => JSON.stringify(value, null, 2);
const getCaptureDirectory = id => `captures/${id}`;

/** Writes everything held about the user into one ZIP, one file at a time. */
export function createDataExport({
  api,
  captureFiles,
  exportFiles,
  records,
  session,
  settings,
  sync,
}) {
  const requestDownload = (path, options) =>
    api.request('GET', path, { ...options, timeoutMs: DOWNLOAD_TIMEOUT_MS });

  /** @returns {Promise<boolean>} False when the photo was deleted meanwhile. */
  async function addServerPhoto(zip, path, key) {
    try {
      const buffer = await requestDownload('/media/{key}', {
        params: { path: { key } },
        parseAs: 'arrayBuffer',
      });
      zip.addFile(path, new Uint8Array(buffer));
      return true;
    } catch (error) {
      if (error.code === 'not_found') {
        return false;
      }
      throw error;
    }
  }

  /** @returns {Promise<boolean>} Whether the record's photo is in the archive. */
  async function addCapture(zip, { id, photoKey }, serverKeys) {
    const directory = getCaptureDirectory(id);
    for (const fileName of await captureFiles.listFileNames(id)) {
      const bytes = await captureFiles.readFile(id, fileName);
      zip.addFile(`${directory}/${fileName}`, bytes);
    }
    return (
      (await captureFiles.hasPhoto(id)) ||
      (serverKeys.includes(photoKey) &&
        addServerPhoto(zip, `${directory}/photo.jpg`, photoKey))
    );
  }

  /** Returns one task for each photo: those of records, then the server's others. */
  function listPhotoTasks(zip, visibleRecords, serverKeys) {
    const captures = visibleRecords.filter(record => record.photo);
    const captureKeys = new Set(captures.map(record => record.photoKey));
    return [
      ...captures.map(record => () => addCapture(zip, record, serverKeys)),
      ...serverKeys
        .filter(key => !captureKeys.has(key))
        .map(key => () => addServerPhoto(zip, `server-media/${key}.jpg`, key)),
    ];
  }

  function addDocuments(zip, visibleRecords, serverData) {
    const phoneData = {
      exportedAt: new Date().toISOString(),
      user: session.store.getState().user,
      settings: settings.store.getState(),
      records: visibleRecords,
    };
    zip.addFile('phone.json', formatJson(phoneData));
    if (serverData) {
      // Indentation would triple the size of the landmark arrays.
      zip.addFile('server.json', JSON.stringify(serverData));
    }
    for (const [path, text] of Object.entries(
      createCsvTables(visibleRecords)
    )) {
      zip.addFile(path, text);
    }
  }

  /** @returns {Promise<object | null>} The photo counts; null when cancelled. */
  async function writeArchive(file, serverData, { signal, onProgress }) {
    const zip = createZipWriter(file.write);
    const visibleRecords = records.listVisible();
    addDocuments(zip, visibleRecords, serverData);

    const serverKeys = serverData?.mediaKeys ?? [];
    const tasks = listPhotoTasks(zip, visibleRecords, serverKeys);
    let photoCount = 0;
    for (const [index, addPhoto] of tasks.entries()) {
      onProgress?.({ doneCount: index, totalCount: tasks.length });
      photoCount += (await addPhoto()) ? 1 : 0;
      if (signal?.aborted) {
        return null;
      }
    }
    zip.finish();
    return { photoCount, missingPhotoCount: tasks.length - photoCount };
  }

  /** The pull puts other phones' scans into the tables. */
  async function fetchServerData() {
    await sync.pullNow();
    return requestDownload('/me/export');
  }

  return {
    /**
     * @param {object} options
     * @param {boolean} options.includesServer False exports this phone alone.
     * @param {AbortSignal} [options.signal]
     * @param {(progress: { doneCount: number, totalCount: number }) => void} [options.onProgress]
     * @returns {Promise<ExportResult | null>} Null when cancelled.
     * @throws {import('../apiError').ApiError} And leaves no partial archive.
     */
    async createArchive({ includesServer, ...options }) {
      const serverData = includesServer ? await fetchServerData() : null;
      if (options.signal?.aborted) {
        return null;
      }
      const file = exportFiles.create({
        fileName: `lumela-${formatCalendarDate(new Date())}.zip`,
        mimeType: 'application/zip',
      });
      let counts = null;
      try {
        counts = await writeArchive(file, serverData, options);
      } finally {
        file.close();
        if (!counts) {
          file.discard();
        }
      }
      return counts && { ...counts, share: file.share };
    },
  };
}
