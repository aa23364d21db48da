import { MAX_SAVED_SCANS } from '../../config/limits';
import {
  CANNED_SESSION,
  createErrorResponse,
} from '../../dev/fakeApi/cannedResponses';
import { buildFaceScan, storeScans } from '../support/recordBuilders';
import { loadServices, startWorkers, waitUntil } from '../support/testServices';
import {
  addPendingScan,
  addSyncedScan,
  createSignedInPhone,
  interruptRequest,
  listIds,
  listRequests,
  resetConnection,
  OTHER_SESSION,
  PENDING,
} from './accountSupport';

let phone;

const getStatus = scan => phone.records.get(scan.id).syncStatus;
const listServerIds = () => listIds(phone.server.scans.listRecords());

function refuseScan({ id }, status, code) {
  phone.fakeApi.setHandler('POST /scans', request =>
    request.body.id === id
      ? createErrorResponse(status, code)
      : phone.server.handlers['POST /scans'](request)
  );
}

function fillAccount() {
  return phone.records.putMany(
    Array.from({ length: MAX_SAVED_SCANS }, () =>
      buildFaceScan({ ...PENDING, syncStatus: 'synced' })
    )
  );
}

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('upload', () => {
  test('sends only the complete self scans of the account', async () => {
    await storeScans(phone, [
      buildFaceScan(),
      buildFaceScan({ ...PENDING, analysisStatus: 'pending' }),
      buildFaceScan({ ...PENDING, analysisStatus: 'rejected' }),
      buildFaceScan({ ...PENDING, subject: 'duelA' }),
      buildFaceScan({ ...PENDING, ownerId: OTHER_SESSION.user.id }),
    ]);

    const scan = await addSyncedScan(phone);

    expect(listServerIds()).toEqual([scan.id]);
    expect(scan.syncStatus).toBe('synced');
  });

  test('sends deletions first', async () => {
    const oldScan = await addSyncedScan(phone);
    await addPendingScan(phone);
    await phone.records.deleteMany([oldScan.id]);
    phone.fakeApi.requests.length = 0;

    await phone.sync.syncNow();

    expect(phone.fakeApi.requests[0].route).toBe('POST /scans/delete');
  });

  test('sends no second photo after a lost reply and a restart', async () => {
    const scan = await addPendingScan(phone);
    interruptRequest(phone, 'POST /scans', resetConnection);
    await expect(phone.sync.syncNow()).rejects.toThrow('no response');

    const restarted = await loadServices(phone.adapters);
    await restarted.sync.syncNow();

    expect(restarted.records.get(scan.id).syncStatus).toBe('synced');
    expect(phone.server.mediaKeys.size).toBe(1);
  });

  test('sends the photo again when the server has swept it', async () => {
    const photoKey = '22222222-2222-4222-8222-222222222222';

    const scan = await addSyncedScan(phone, { photoKey });

    expect(scan.syncStatus).toBe('synced');
    expect([...phone.server.mediaKeys]).toEqual([scan.photoKey]);
  });

  test('erases a scan that the server answers with 410', async () => {
    refuseScan(await addPendingScan(phone), 410, 'scan_deleted');

    await phone.sync.syncNow();

    expect(phone.records.list()).toEqual([]);
  });

  test('continues past a refused scan', async () => {
    const scan = await addPendingScan(phone, {
      createdAt: '2020-01-01T00:00:00Z',
    });
    const refusedScan = await addPendingScan(phone);
    refuseScan(refusedScan, 400, 'invalid_request');

    await phone.sync.syncNow();

    expect([refusedScan, scan].map(getStatus)).toEqual(['refused', 'synced']);
  });

  test.each([
    [408, 'request_timeout'],
    [429, 'rate_limited'],
    [503, 'service_unavailable'],
  ])('keeps a scan pending after status %i', async (status, code) => {
    const scan = await addPendingScan(phone);
    refuseScan(scan, status, code);

    await expect(phone.sync.syncNow()).rejects.toMatchObject({ code });

    expect(getStatus(scan)).toBe('pending');
    expect(phone.sync.store.getState().error).toMatchObject({ code });
  });

  test('keeps the photo of a scan on the phone while the account is full', async () => {
    await fillAccount();

    const scan = await addSyncedScan(phone);

    expect(scan.syncStatus).toBe('over_limit');
    expect(listRequests(phone, 'POST /media')).toEqual([]);
  });

  test('sends a scan refused at the limit once the server has room', async () => {
    const scan = await addPendingScan(phone);
    refuseScan(scan, 409, 'scan_limit_reached');
    await phone.sync.syncNow();
    expect(getStatus(scan)).toBe('over_limit');
    refuseScan({});

    await phone.sync.syncNow();

    expect(getStatus(scan)).toBe('synced');
  });

  test('deletes a scan that the user deleted during its upload', async () => {
    const scan = await addPendingScan(phone);
    interruptRequest(phone, 'POST /scans', () =>
      phone.records.deleteMany([scan.id])
    );
    await phone.sync.syncNow();

    await phone.sync.syncNow();

    expect(listServerIds()).toEqual([]);
    expect(phone.records.list()).toEqual([]);
  });

  test('never continues with the token of the next account', async () => {
    await addPendingScan(phone);
    await addPendingScan(phone);
    interruptRequest(phone, 'POST /media', () =>
      phone.session.begin(OTHER_SESSION)
    );

    await expect(phone.sync.syncNow()).rejects.toThrow('ended during sync');

    const tokens = new Set(phone.fakeApi.requests.map(({ token }) => token));
    expect([...tokens]).toEqual([CANNED_SESSION.token]);
    expect(phone.sync.store.getState().error).toBeNull();
  });
});

describe('uploadScan', () => {
  test('saves a guest draft into the account and uploads it alone', async () => {
    await addPendingScan(phone);
    const [draft] = await storeScans(phone, [buildFaceScan({ saved: false })]);

    await phone.sync.uploadScan(draft.id);

    expect(listServerIds()).toEqual([draft.id]);
  });

  test.each([
    ['analysis_incomplete', { analysisStatus: 'pending' }],
    ['scan_refused', { subject: 'duelB', syncStatus: 'local' }],
    ['scan_deleted', { ownerId: OTHER_SESSION.user.id }],
  ])('throws %s for a scan with %j', async (code, overrides) => {
    const { id } = await addPendingScan(phone, overrides);

    await expect(phone.sync.uploadScan(id)).rejects.toMatchObject({ code });
  });

  test('throws scan_limit_reached when the account is full', async () => {
    await fillAccount();
    const { id } = await addPendingScan(phone);

    await expect(phone.sync.uploadScan(id)).rejects.toMatchObject({
      code: 'scan_limit_reached',
    });
  });
});

describe('worker', () => {
  beforeEach(async () => {
    startWorkers(phone);
    await waitUntil(() => phone.sync.store.getState().lastSyncedAt);
  });

  test('uploads a scan when it is saved', async () => {
    const scan = await addPendingScan(phone);

    await waitUntil(() => getStatus(scan) === 'synced');

    expect(listServerIds()).toEqual([scan.id]);
  });

  test.each([
    ['foreground', ({ appState }) => appState.enterForeground()],
    ['reconnect', ({ network }) => [false, true].forEach(network.setConnected)],
  ])('pulls on %s', async (_name, trigger) => {
    const otherPhone = await createSignedInPhone(phone.server);
    const scan = await addSyncedScan(otherPhone);

    trigger(phone.adapters);

    await waitUntil(() => phone.records.get(scan.id));
    expect(getStatus(scan)).toBe('synced');
  });
});
