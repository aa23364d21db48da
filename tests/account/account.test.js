import {
  CANNED_SESSION,
  CANNED_USER,
  createErrorResponse,
} from '../../dev/fakeApi/cannedResponses';
import { buildFaceScan, storeScans } from '../support/recordBuilders';
import { loadServices } from '../support/testServices';
import {
  addPendingScan,
  addSyncedScan,
  createSignedInPhone,
  interruptRequest,
  listIds,
  listRequests,
  resetConnection,
  OTHER_SESSION,
} from './accountSupport';

let phone;

const refuseSession = (route, code) =>
  phone.fakeApi.setHandler(route, () => createErrorResponse(401, code));
const getDeletionStatus = ({ sessionClosure }) =>
  sessionClosure.store.getState().deletionStatus;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('sign-out', () => {
  test('hides waiting scans and uploads them after the next sign-in', async () => {
    const scan = await addPendingScan(phone);

    await phone.sessionClosure.signOut();
    expect(phone.records.listVisible()).toEqual([]);
    await phone.session.begin(CANNED_SESSION);
    await phone.sync.syncNow();

    expect(listIds(phone.server.scans.listRecords())).toEqual([scan.id]);
  });

  test('removes the account’s export archive', async () => {
    await phone.dataExport.createArchive({ includesServer: false });

    await phone.sessionClosure.signOut();

    expect(phone.adapters.exportFiles.chunks).toHaveLength(0);
  });

  test('revokes the token after a restart', async () => {
    phone.fakeApi.setHandler('POST /auth/sign-out', () => ({ status: 204 }));
    await phone.sessionClosure.signOut();

    await (await loadServices(phone.adapters)).sessionClosure.sendPending();

    expect(listRequests(phone, 'POST /auth/sign-out')).toMatchObject([
      { token: CANNED_SESSION.token },
    ]);
  });
});

describe('account deletion', () => {
  test('erases the account’s and the guest’s records, and no other account’s', async () => {
    await addSyncedScan(phone);
    await storeScans(phone, [buildFaceScan()]);
    const otherScan = await addPendingScan(phone, {
      ownerId: OTHER_SESSION.user.id,
    });

    await phone.sessionClosure.deleteAccount();

    expect(listIds(phone.records.list())).toEqual([otherScan.id]);
    expect(await phone.captureFiles.listIds()).toEqual([otherScan.id]);
  });

  test('completes after a lost reply and a restart', async () => {
    phone.fakeApi.setHandler('DELETE /me', resetConnection);
    await phone.sessionClosure.deleteAccount();
    await expect(phone.sessionClosure.sendPending()).rejects.toThrow();
    refuseSession('DELETE /me', 'account_deleted');
    const restarted = await loadServices(phone.adapters);

    await restarted.sessionClosure.sendPending();

    expect(getDeletionStatus(restarted)).toBe('deleted');
  });

  test('finishes an interrupted erasure at the next launch', async () => {
    await addSyncedScan(phone);
    jest
      .spyOn(phone.adapters.keyValueStore, 'multiRemove')
      .mockRejectedValueOnce(new Error('Process killed'));
    await expect(phone.sessionClosure.deleteAccount()).rejects.toThrow();

    const restarted = await loadServices(phone.adapters);

    expect(restarted.records.list()).toEqual([]);
  });

  test('spares a guest scan made while it waits for the server', async () => {
    await phone.sessionClosure.deleteAccount();
    const createdAt = new Date(Date.now() + 1000).toISOString();
    const scans = await storeScans(phone, [buildFaceScan({ createdAt })]);

    const restarted = await loadServices(phone.adapters);

    expect(restarted.records.list()).toEqual(scans);
  });

  test('erases the scans of a page that was in flight', async () => {
    await addSyncedScan(await createSignedInPhone(phone.server));
    let deletion;
    interruptRequest(phone, 'GET /scans', async () => {
      deletion = phone.sessionClosure.deleteAccount();
      await new Promise(resolve => phone.session.store.subscribe(resolve));
    });

    await expect(phone.sync.syncNow()).rejects.toThrow('ended during sync');
    await deletion;

    expect(phone.records.list()).toEqual([]);
  });

  test('stays pending after an error page of a proxy', async () => {
    const fetch = async () => new Response('<html>', { status: 404 });
    const services = await loadServices({ ...phone.adapters, fetch });
    await services.sessionClosure.deleteAccount();

    await expect(services.sessionClosure.sendPending()).rejects.toThrow();

    expect(getDeletionStatus(services)).toBe('pending');
  });

  test('reports that an expired session deleted nothing on the server', async () => {
    refuseSession('DELETE /me', 'unauthorized');
    await phone.sessionClosure.deleteAccount();

    await phone.sessionClosure.sendPending();

    expect(getDeletionStatus(phone)).toBe('refused');
  });
});

describe('an account deleted elsewhere', () => {
  let scan;
  let restarted;

  beforeEach(async () => {
    scan = await addSyncedScan(phone);
    refuseSession('GET /scans', 'account_deleted');
    await expect(phone.sync.syncNow()).rejects.toThrow();
    restarted = await loadServices(phone.adapters);
  });

  test('awaits the user’s choice across a restart', () => {
    expect(restarted.session.store.getState().revocation).toEqual({
      code: 'account_deleted',
      userId: CANNED_USER.id,
    });
    expect(restarted.records.list()).toEqual([scan]);
  });

  test('can be erased', async () => {
    await restarted.account.eraseDeletedAccount();

    expect(phone.adapters.files.listPaths()).toEqual([]);
    expect(await phone.adapters.keyValueStore.getAllKeys()).toEqual([]);
  });

  test('leaves no export archive after it is erased', async () => {
    await phone.dataExport.createArchive({ includesServer: false });

    await restarted.account.eraseDeletedAccount();

    expect(phone.adapters.exportFiles.chunks).toHaveLength(0);
  });

  test('can be kept as guest scans', async () => {
    await restarted.account.keepDeletedAccountAsGuest();

    expect(restarted.records.listVisible()).toEqual([
      { ...scan, ownerId: null, syncStatus: 'local', photoKey: null },
    ]);
  });
});

describe('history deletion', () => {
  test('includes scans of another phone, and uploads nothing', async () => {
    await addSyncedScan(await createSignedInPhone(phone.server));
    await addPendingScan(phone);

    expect(await phone.account.deleteHistory()).toBe(true);

    expect(phone.server.scans.listRecords()).toEqual([]);
    expect(phone.records.list()).toEqual([]);
    expect(listRequests(phone, 'POST /media')).toEqual([]);
  });

  test('empties the phone offline, and reports that the server waits', async () => {
    await addSyncedScan(phone);
    phone.fakeApi.setReachable(false);

    expect(await phone.account.deleteHistory()).toBe(false);

    expect(phone.records.listVisible()).toEqual([]);
    expect(phone.adapters.files.listPaths()).toEqual([]);
  });
});

test('adopting the guest history leaves duels and drafts on the phone', async () => {
  const [scan] = await storeScans(phone, [
    buildFaceScan(),
    buildFaceScan({ subject: 'duelA' }),
    buildFaceScan({ saved: false }),
  ]);

  const adoptedRecords = await phone.account.adoptGuestHistory();

  expect(listIds(adoptedRecords)).toEqual([scan.id]);
});

test('a sync uploads the language that the user chose', async () => {
  phone.fakeApi.setHandler('PATCH /me', ({ body }) => ({
    body: { ...CANNED_USER, ...body },
  }));
  await phone.settings.update({ language: 'ja' });

  await phone.sync.syncNow();

  expect(phone.session.store.getState().user.language).toBe('ja');
});
