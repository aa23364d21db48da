import {
  CANNED_SESSION,
  createErrorResponse,
} from '../../dev/fakeApi/cannedResponses';
import { createTestAdapters } from '../support/createTestAdapters';
import { loadServices } from '../support/testServices';

let services;
beforeEach(async () => {
  services = await loadServices();
  await services.session.begin(CANNED_SESSION);
});

function refuseRequests() {
  services.adapters.fakeApi.setHandler('GET /me', () =>
    createErrorResponse(401, 'unauthorized')
  );
}

test('a session survives a restart', async () => {
  const { session } = await loadServices(services.adapters);

  expect(session.store.getState()).toMatchObject(CANNED_SESSION);
});

test('a reinstall clears the token that the keychain kept', async () => {
  const { secureStore } = services.adapters;

  await loadServices(createTestAdapters({ secureStore }));

  expect(await secureStore.getAllKeys()).toEqual([]);
});

test('a 401 ends the session', async () => {
  refuseRequests();

  await expect(services.api.request('GET', '/me')).rejects.toMatchObject({
    status: 401,
  });
  expect(services.session.getUserId()).toBeNull();
});

test("a 401 for an earlier session's token keeps the current session", async () => {
  refuseRequests();

  await expect(
    services.api.request('GET', '/me', { token: 'earlier' })
  ).rejects.toMatchObject({ status: 401 });
  expect(services.session.getUserId()).toBe(CANNED_SESSION.user.id);
});

test('a request without a response in time fails with `timeout`', async () => {
  services.adapters.fakeApi.setHandler('GET /me', () => new Promise(() => {}));

  await expect(
    services.api.request('GET', '/me', { timeoutMs: 50 })
  ).rejects.toMatchObject({ code: 'timeout' });
});
