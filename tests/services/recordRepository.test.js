import { CANNED_SESSION } from '../../dev/fakeApi/cannedResponses';
import { ScanLimitError } from '../../services/captures';
import { buildFaceScan, storeScans } from '../support/recordBuilders';
import { loadServices } from '../support/testServices';

const OWNER_ID = CANNED_SESSION.user.id;
const restartApp = services => loadServices(services.adapters);

let services;
beforeEach(async () => {
  services = await loadServices();
});

test('500 saved scans load after a restart', async () => {
  const scans = await storeScans(
    services,
    Array.from({ length: 500 }, () => buildFaceScan())
  );

  expect((await restartApp(services)).records.list()).toEqual(scans);
});

test('the 501st save is refused and keeps its draft', async () => {
  await services.records.putMany(
    Array.from({ length: 500 }, () => buildFaceScan())
  );
  const [draft] = await storeScans(services, [buildFaceScan({ saved: false })]);

  await expect(services.captures.saveDraft(draft.id)).rejects.toThrow(
    ScanLimitError
  );
  expect(services.records.get(draft.id)).toEqual(draft);
});

test('a draft replaces a scan in a history that is beyond the limit', async () => {
  const [oldScan] = await services.records.putMany(
    Array.from({ length: 502 }, () => buildFaceScan())
  );
  const [draft] = await storeScans(services, [buildFaceScan({ saved: false })]);

  await services.captures.replaceScan(oldScan.id, draft.id);

  expect(services.records.get(draft.id).saved).toBe(true);
  expect(services.records.get(oldScan.id)).toBeUndefined();
});

test('a replacement that cannot be saved keeps the old scan', async () => {
  const [oldScan, draft] = await storeScans(services, [
    buildFaceScan(),
    buildFaceScan({ saved: false }),
  ]);
  jest
    .spyOn(services.adapters.keyValueStore, 'multiSet')
    .mockRejectedValueOnce(new Error('Storage is full'));

  await expect(
    services.captures.replaceScan(oldScan.id, draft.id)
  ).rejects.toThrow('Storage is full');

  expect(services.records.get(oldScan.id)).toEqual(oldScan);
});

test('a photo opens after iOS moves the app container', async () => {
  const [scan] = await storeScans(services, [buildFaceScan()]);
  await services.captureFiles.getPhotoUri(scan);
  services.adapters.files.getUri = async path => `file:///moved/${path}`;

  const { captureFiles, records } = await restartApp(services);

  expect(await captureFiles.getPhotoUri(records.get(scan.id))).toBe(
    `file:///moved/captures/${scan.id}/photo.jpg`
  );
});

test("a guest's draft saved after sign-in belongs to the account", async () => {
  const [draft] = await storeScans(services, [buildFaceScan({ saved: false })]);
  await services.session.begin(CANNED_SESSION);

  await services.captures.saveDraft(draft.id);

  expect(services.records.get(draft.id)).toMatchObject({
    saved: true,
    ownerId: OWNER_ID,
    syncStatus: 'pending',
  });
});

test('a duel scan is never queued for upload', async () => {
  await services.session.begin(CANNED_SESSION);
  const [draft] = await storeScans(services, [
    buildFaceScan({ saved: false, subject: 'duelB' }),
  ]);

  await services.records.saveMany([draft.id]);

  expect(services.records.get(draft.id).syncStatus).toBe('local');
});

test("an account's scan is hidden from a guest and kept", async () => {
  await storeScans(services, [
    buildFaceScan({ ownerId: OWNER_ID, syncStatus: 'pending' }),
  ]);

  expect(services.records.listVisible()).toEqual([]);
  expect(services.records.list()).toHaveLength(1);
});

test('deleting a local scan removes its record and files', async () => {
  const [scan] = await storeScans(services, [buildFaceScan()]);

  await services.records.deleteMany([scan.id]);

  expect(await services.adapters.keyValueStore.getAllKeys()).toEqual([]);
  expect(services.adapters.files.listPaths()).toEqual([]);
});

test('deleting a synced scan leaves a tombstone without files', async () => {
  const [scan] = await storeScans(services, [
    buildFaceScan({ ownerId: OWNER_ID, syncStatus: 'synced' }),
  ]);

  await services.records.deleteMany([scan.id]);

  expect(services.records.get(scan.id).syncStatus).toBe('deleting');
  expect(services.adapters.files.listPaths()).toEqual([]);
});

test('a corrupt record is reported and the other scans load', async () => {
  const [corruptScan, intactScan] = await storeScans(services, [
    buildFaceScan(),
    buildFaceScan(),
  ]);
  await services.adapters.keyValueStore.setItem(
    `record:${corruptScan.id}`,
    '{"kind":"fa'
  );

  const { records } = await restartApp(services);

  expect(records.list()).toEqual([intactScan]);
  expect(records.store.getState().unreadableIds).toEqual([corruptScan.id]);
});

test('a failed write changes nothing', async () => {
  const [draft] = await storeScans(services, [buildFaceScan({ saved: false })]);
  jest
    .spyOn(services.adapters.keyValueStore, 'multiSet')
    .mockRejectedValue(new Error('Disk full'));

  await expect(services.captures.saveDraft(draft.id)).rejects.toThrow(
    'Disk full'
  );
  expect(services.records.get(draft.id)).toEqual(draft);
});

test('files without a record are removed at launch', async () => {
  await services.captureFiles.writePhoto('interrupted', Uint8Array.of(1));

  await restartApp(services);

  expect(services.adapters.files.listPaths()).toEqual([]);
});

test('only drafts older than an hour are removed at launch', async () => {
  const [, recentDraft] = await storeScans(services, [
    buildFaceScan({ saved: false, createdAt: '2020-01-01T00:00:00.000Z' }),
    buildFaceScan({ saved: false }),
  ]);

  expect((await restartApp(services)).records.list()).toEqual([recentDraft]);
});
