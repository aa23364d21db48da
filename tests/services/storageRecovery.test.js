import {
  addPendingScan,
  addSyncedScan,
  createSignedInPhone,
  listIds,
} from '../account/accountSupport';
import {
  buildFaceScan,
  buildLandmarks,
  storeScans,
} from '../support/recordBuilders';
import { fillAfterWrites, killAfterWrites } from '../support/storageFaults';
import { loadServices } from '../support/testServices';

const SCAN_ID = '22222222-2222-4222-8222-222222222222';
const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** The life of one scan. A guest's syncs do nothing. */
const STEPS = {
  capture: ({ captures }) => captures.createDraft({ kind: 'face', uri: 'a' }),
  analyze: ({ analysis }) => analysis.analyzeRecord(SCAN_ID),
  save: ({ captures }) => captures.saveDraft(SCAN_ID),
  upload: ({ sync }) => sync.syncNow(),
  delete: ({ records }) => records.deleteMany([SCAN_ID]),
  sendDeletion: ({ sync }) => sync.syncNow(),
};

async function createGuestPhone() {
  const phone = await loadServices();
  await storeScans(phone, [buildFaceScan(), buildFaceScan()]);
  return phone;
}

async function createMemberPhone() {
  const phone = await createSignedInPhone();
  await addSyncedScan(phone);
  await addSyncedScan(phone);
  return phone;
}

/** Launches the app with a face analyzer that needs no models. */
async function launchApp(adapters) {
  const services = await loadServices({ ...adapters, createId: () => SCAN_ID });
  const { photo, captureConditions, advice, face } = buildFaceScan();
  const landmarks = buildLandmarks();
  Object.assign(services.faceAnalyzer, {
    normalizePhoto: async () => ({ ...photo, bytes: PHOTO_BYTES }),
    measureFace: async () => ({ landmarks, captureConditions, advice, face }),
    computeEmbedding: async () => Array(128).fill(0.1),
  });
  return services;
}

async function runSteps(services, finishedSteps) {
  for (const [name, runStep] of Object.entries(STEPS)) {
    if (!finishedSteps.includes(name)) {
      await runStep(services);
      finishedSteps.push(name);
    }
  }
}

/** Expects files for exactly the visible records, and no unreadable record. */
async function expectConsistentStorage({ captureFiles, records }) {
  const scans = records.listVisible();
  expect(records.store.getState().unreadableIds).toEqual([]);
  expect((await captureFiles.listIds()).sort()).toEqual(listIds(scans).sort());
  for (const scan of scans) {
    expect(await captureFiles.readLandmarks(scan)).toEqual(buildLandmarks());
    expect((await captureFiles.readPhoto(scan)).bytes).toEqual(PHOTO_BYTES);
  }
}

/** Expects that each finished step holds, and that `otherScans` are unchanged. */
function expectNothingLost({ records }, otherScans, finishedSteps) {
  const scans = records.listVisible();
  const scan = scans.find(({ id }) => id === SCAN_ID);
  expect(scans.filter(other => other !== scan)).toEqual(otherScans);
  if (finishedSteps.includes('delete')) {
    expect(scan).toBeUndefined();
  } else if (finishedSteps.at(-1) === 'save') {
    expect(scan).toMatchObject({ saved: true, analysisStatus: 'complete' });
  }
}

/** Calls `tryWriteCount` with 0, 1, 2, ... until it returns that no fault occurred. */
async function countFaults(tryWriteCount) {
  let writeCount = 0;
  while (await tryWriteCount(writeCount)) writeCount += 1;
  return writeCount;
}

// The services log each failure that a later attempt makes up for.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a guest', createGuestPhone, 8],
  ['a member', createMemberPhone, 12],
])('the scans of %s', (_, createPhone, minWriteCount) => {
  test('survive a kill between any two writes', async () => {
    const faultCount = await countFaults(async writeCount => {
      const phone = await createPhone();
      const otherScans = phone.records.list();
      const { adapters, killed } = killAfterWrites(phone.adapters, writeCount);
      const finishedSteps = [];
      const isKilled = await Promise.race([
        runSteps(await launchApp(adapters), finishedSteps).then(() => false),
        killed.then(() => true),
      ]);

      const restarted = await launchApp(phone.adapters);

      expectNothingLost(restarted, otherScans, finishedSteps);
      await expectConsistentStorage(restarted);
      await runSteps(restarted, finishedSteps);
      expect(restarted.records.list()).toEqual(otherScans);
      return isKilled;
    });

    expect(faultCount).toBeGreaterThanOrEqual(minWriteCount);
  });

  test('survive a storage that fills at any write', async () => {
    const faultCount = await countFaults(async writeCount => {
      const phone = await createPhone();
      const otherScans = phone.records.list();
      const storage = fillAfterWrites(phone.adapters, writeCount);
      const services = await launchApp(storage.adapters);
      const finishedSteps = [];

      const isRefused = await runSteps(services, finishedSteps).then(
        () => false,
        error => {
          expect(error.message).toBe('No space left on device');
          return true;
        }
      );

      expectNothingLost(services, otherScans, finishedSteps);
      await expectConsistentStorage(services);
      storage.freeSpace();
      await runSteps(services, finishedSteps);
      expect(services.records.list()).toEqual(otherScans);
      return isRefused;
    });

    expect(faultCount).toBeGreaterThanOrEqual(minWriteCount - 1);
  });
});

test('a restore that is killed between any two writes completes after a restart', async () => {
  const { server } = await createMemberPhone();
  const expectedIds = listIds(server.scans.listRecords());

  const faultCount = await countFaults(async writeCount => {
    const phone = await createSignedInPhone(server);
    const { adapters, killed } = killAfterWrites(phone.adapters, writeCount);
    const isKilled = await Promise.race([
      (await launchApp(adapters)).sync.syncNow().then(() => false),
      killed.then(() => true),
    ]);

    const { captureFiles, records, sync } = await launchApp(phone.adapters);
    await sync.syncNow();

    expect(listIds(records.list())).toEqual(expectedIds);
    expect(await captureFiles.listIds()).toEqual(expectedIds);
    return isKilled;
  });

  expect(faultCount).toBeGreaterThanOrEqual(4);
});

describe('a launch on a full storage', () => {
  test('shows the scans although an expired draft cannot be erased', async () => {
    const phone = await createGuestPhone();
    const scans = phone.records.list();
    const createdAt = '2020-01-01T00:00:00.000Z';
    await storeScans(phone, [buildFaceScan({ saved: false, createdAt })]);

    const services = await launchApp(
      fillAfterWrites(phone.adapters, 0).adapters
    );

    expect(services.records.list().filter(scan => scan.saved)).toEqual(scans);
  });

  test('reports a corrupt record and shows the other scan', async () => {
    const phone = await createMemberPhone();
    const [corruptScan, intactScan] = phone.records.list();
    await phone.adapters.keyValueStore.setItem(`record:${corruptScan.id}`, '');

    const { records } = await launchApp(
      fillAfterWrites(phone.adapters, 0).adapters
    );

    expect(records.list()).toEqual([intactScan]);
    expect(records.store.getState().unreadableIds).toEqual([corruptScan.id]);
  });
});

test.each([
  ['truncated', text => text.slice(0, -1)],
  ['zeroed', text => '\0'.repeat(text.length)],
  ['of another shape', () => '[]'],
  ['from a later release', text => text.replace('Version":1', 'Version":2')],
])(
  'a record that is %s is reported and keeps its photo',
  async (_, corrupt) => {
    const phone = await createGuestPhone();
    const [corruptScan, intactScan] = phone.records.list();
    await phone.adapters.keyValueStore.setItem(
      `record:${corruptScan.id}`,
      corrupt(JSON.stringify(corruptScan))
    );

    const { captureFiles, records } = await launchApp(phone.adapters);

    expect(records.list()).toEqual([intactScan]);
    expect(records.store.getState().unreadableIds).toEqual([corruptScan.id]);
    expect(await captureFiles.hasPhoto(corruptScan.id)).toBe(true);
  }
);

describe('a truncated file', () => {
  const truncateFile = ({ adapters }, id, fileName) =>
    adapters.files.write(`captures/${id}/${fileName}`, '[0.');

  async function analyzeWithout(fileName) {
    const services = await launchApp((await loadServices()).adapters);
    await STEPS.capture(services);
    await truncateFile(services, SCAN_ID, fileName);
    await STEPS.analyze(services);
    return services.records.get(SCAN_ID);
  }

  test('of the embedding is computed again', async () => {
    const scan = await analyzeWithout('embedding.json');
    expect(scan.analysisStatus).toBe('complete');
  });

  test('of the landmarks rejects a pending scan', async () => {
    expect(await analyzeWithout('landmarks.json')).toMatchObject({
      analysisStatus: 'rejected',
      rejectionReason: 'unreadable_image',
    });
  });

  test('of the landmarks keeps its scan on the phone, and the sync succeeds', async () => {
    const phone = await createSignedInPhone();
    const { id } = await addPendingScan(phone);
    await truncateFile(phone, id, 'landmarks.json');

    await phone.sync.syncNow();

    expect(phone.records.get(id).syncStatus).toBe('refused');
  });
});
