import { buildLandmarks } from '../support/recordBuilders';
import { loadServices } from '../support/testServices';
import {
  addSyncedScan,
  createSignedInPhone,
  interruptRequest,
  listRequests,
  OTHER_SESSION,
} from './accountSupport';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('pull', () => {
  test('restores every page on a new phone, with results and landmarks', async () => {
    const scans = [];
    for (const beautyScore of [61, 62, 63, 64, 65]) {
      scans.push(await addSyncedScan(phone, { face: { beautyScore } }));
    }
    const newPhone = await createSignedInPhone(phone.server);

    await newPhone.sync.syncNow();

    expect(newPhone.records.list().map(scan => scan.face)).toEqual(
      scans.map(scan => scan.face)
    );
    expect(await newPhone.captureFiles.readLandmarks(scans[4])).toEqual(
      buildLandmarks()
    );
  });

  test('continues from the stored cursor after a restart', async () => {
    await addSyncedScan(phone);
    await phone.sync.syncNow();

    await (await loadServices(phone.adapters)).sync.syncNow();

    expect(listRequests(phone, 'GET /scans').at(-1).query.cursor).toBe('1');
  });

  test('starts another account from its own cursor', async () => {
    await addSyncedScan(phone);
    await phone.sync.syncNow();
    await phone.session.begin(OTHER_SESSION);

    await phone.sync.syncNow();

    expect(listRequests(phone, 'GET /scans').at(-1).query.cursor).toBe('0');
  });

  test('erases a scan that another phone deleted, with its files', async () => {
    const scan = await addSyncedScan(phone);
    phone.server.scans.setRecord(scan.id, null);

    await phone.sync.syncNow();

    expect(phone.records.list()).toEqual([]);
    expect(phone.adapters.files.listPaths()).toEqual([]);
  });

  test('does not resurrect a scan deleted during the request', async () => {
    const scan = await addSyncedScan(phone);
    interruptRequest(phone, 'GET /scans', () =>
      phone.records.deleteMany([scan.id])
    );

    await phone.sync.syncNow();

    expect(phone.records.get(scan.id).syncStatus).toBe('deleting');
  });

  test('restores a scan whose stored record is corrupt', async () => {
    const scan = await addSyncedScan(phone);
    await phone.sync.syncNow();
    await phone.adapters.keyValueStore.setItem(`record:${scan.id}`, '{');
    const { records, sync } = await loadServices(phone.adapters);

    await sync.syncNow();

    expect(records.get(scan.id).face).toEqual(scan.face);
    expect(records.store.getState().unreadableIds).toEqual([]);
  });
});
