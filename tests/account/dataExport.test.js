import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { MAX_SAVED_SCANS } from '../../config/limits';
import {
  CANNED_USER,
  createErrorResponse,
} from '../../dev/fakeApi/cannedResponses';
import { createCsvTables } from '../../services/export/csvTables';
import {
  buildFaceScan,
  buildSkinScan,
  storeScans,
} from '../support/recordBuilders';
import {
  addPendingScan,
  addSyncedScan,
  createSignedInPhone,
  OTHER_SESSION,
} from './accountSupport';

const SERVER_PHOTO = Uint8Array.of(1, 2, 3);
const EMPTY_EXPORT = {
  user: CANNED_USER,
  googleSubject: null,
  sessions: [],
  scans: [],
  moods: [],
  notes: [],
  community: {
    posts: [],
    likes: [],
    reports: [],
    blocks: [],
    twinProfile: null,
    quotaUses: [],
  },
};

let phone;
let chunks;

const readArchive = () => unzipSync(new Uint8Array(Buffer.concat(chunks)));
const parseCsv = text => Papa.parse(text, { header: true }).data;
const exportAll = options =>
  phone.dataExport.createArchive({ includesServer: true, ...options });

async function addRemoteScan() {
  return addSyncedScan(await createSignedInPhone(phone.server));
}

beforeEach(async () => {
  phone = await createSignedInPhone();
  chunks = phone.adapters.exportFiles.chunks;
  phone.fakeApi.setHandler('GET /media/{key}', () => ({ body: SERVER_PHOTO }));
  phone.fakeApi.setHandler('GET /me/export', () => ({
    body: {
      ...EMPTY_EXPORT,
      mediaKeys: [...phone.server.mediaKeys],
    },
  }));
});

test('holds a scan and its photo that only the server has', async () => {
  const { id } = await addRemoteScan();

  await exportAll();

  const files = readArchive();
  expect(files[`captures/${id}/photo.jpg`]).toEqual(SERVER_PHOTO);
  expect(parseCsv(strFromU8(files['scans.csv']))).toMatchObject([{ id }]);
});

test('holds server photos that belong to no scan', async () => {
  const key = randomUUID();
  phone.server.mediaKeys.add(key);

  await exportAll();

  expect(readArchive()[`server-media/${key}.jpg`]).toEqual(SERVER_PHOTO);
});

test('holds nothing of another account', async () => {
  const { id } = await addPendingScan(phone, {
    ownerId: OTHER_SESSION.user.id,
  });

  await exportAll();

  expect(Buffer.concat(chunks).includes(id)).toBe(false);
});

test('counts the photos that an export of the phone alone lacks', async () => {
  await addRemoteScan();
  await addSyncedScan(phone);
  phone.fakeApi.setReachable(false);

  const result = await exportAll({ includesServer: false });

  expect(result).toMatchObject({ photoCount: 1, missingPhotoCount: 1 });
});

test('leaves no partial file after a failed download', async () => {
  await addRemoteScan();
  phone.fakeApi.setHandler('GET /media/{key}', () =>
    createErrorResponse(503, 'service_unavailable')
  );

  await expect(exportAll()).rejects.toMatchObject({ status: 503 });

  expect(chunks).toEqual([]);
});

test('leaves no partial file after a cancellation', async () => {
  await storeScans(phone, [buildFaceScan(), buildFaceScan()]);
  const controller = new AbortController();

  const result = await exportAll({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result).toBeNull();
  expect(chunks).toEqual([]);
});

test('writes each file of 500 scans before it reads the next', async () => {
  await storeScans(
    phone,
    Array.from({ length: MAX_SAVED_SCANS }, () => buildFaceScan())
  );
  const { files } = phone.adapters;
  const { readBytes } = files;
  let previousBytes = null;
  let unwrittenCount = 0;
  files.readBytes = async path => {
    if (previousBytes && !chunks.includes(previousBytes)) unwrittenCount += 1;
    previousBytes = Buffer.from(await readBytes(path));
    return previousBytes;
  };

  await exportAll();

  const paths = Object.keys(readArchive());
  expect(paths.filter(path => path.endsWith('photo.jpg'))).toHaveLength(500);
  expect(unwrittenCount).toBe(0);
});

describe('CSV', () => {
  const formatNotes = text =>
    createCsvTables([{ kind: 'note', date: '2027-01-05', text }])['notes.csv'];

  test('starts with a byte order mark', () => {
    expect(formatNotes('text')).toMatch(/^\uFEFFdate,text\r\n/);
  });

  test.each(['مرطب جديد', '新しい化粧水 🌸', 'a "quote", and\na line'])(
    'keeps the text %j',
    text => {
      expect(parseCsv(formatNotes(text))[0].text).toBe(text);
    }
  );

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nsecond line'])(
    'keeps %j from being evaluated',
    text => {
      expect(parseCsv(formatNotes(text))[0].text).toBe(`'${text}`);
    }
  );

  test('lists scans oldest first, and leaves values that do not apply empty', () => {
    const tables = createCsvTables([
      buildFaceScan({ capturedAt: '2027-01-02T00:00:00Z' }),
      buildSkinScan({ capturedAt: '2027-01-01T00:00:00Z' }),
    ]);

    expect(parseCsv(tables['scans.csv'])).toMatchObject([
      { kind: 'skin', texture: '70', beautyScore: '' },
      { kind: 'face', texture: '', beautyScore: '84' },
    ]);
  });
});
