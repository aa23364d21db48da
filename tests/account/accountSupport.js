import { CANNED_SESSION, CANNED_USER } from '../../dev/fakeApi/cannedResponses';
import { buildFaceScan, storeScans } from '../support/recordBuilders';
import { loadServices } from '../support/testServices';
import { createFakeAccountServer } from './fakeAccountServer';

/** Fields of a record that waits for upload to the canned account. */
export const PENDING = { ownerId: CANNED_USER.id, syncStatus: 'pending' };

export const OTHER_SESSION = {
  token: 'other-token',
  user: { ...CANNED_USER, id: '11111111-1111-4111-8111-111111111111' },
};

/** Returns services that are signed in to `server`, with `fakeApi` and `server` added. */
export async function createSignedInPhone(server = createFakeAccountServer()) {
  const services = await loadServices();
  const { fakeApi } = services.adapters;
  for (const [route, handler] of Object.entries(server.handlers)) {
    fakeApi.setHandler(route, handler);
  }
  await services.session.begin(CANNED_SESSION);
  return { ...services, fakeApi, server };
}

export async function addPendingScan(phone, overrides) {
  const scan = buildFaceScan({ ...PENDING, ...overrides });
  return (await storeScans(phone, [scan]))[0];
}

export async function addSyncedScan(phone, overrides) {
  const { id } = await addPendingScan(phone, overrides);
  await phone.sync.syncNow();
  return phone.records.get(id);
}

export const listRequests = ({ fakeApi }, route) =>
  fakeApi.requests.filter(request => request.route === route);

export const listIds = records => records.map(record => record.id);

/** Runs `action` while the server handles the next request to `route`. */
export function interruptRequest({ fakeApi, server }, route, action) {
  const handler = server.handlers[route];
  fakeApi.setHandler(route, async request => {
    fakeApi.setHandler(route, handler);
    const response = handler(request);
    await action();
    return response;
  });
}

export function resetConnection() {
  throw new Error('Connection reset');
}
