import {
  CANNED_SESSION,
  createErrorResponse,
} from '../../dev/fakeApi/cannedResponses';
import { OTHER_SESSION } from '../account/accountSupport';
import { createTestAdapters } from '../support/createTestAdapters';
import { loadServices } from '../support/testServices';

const MINUTE_MS = 60_000;
const ABNORMAL_CLOSE_CODE = 1006;
const REVOKED_CLOSE_CODE = 4401;

let services;
let sockets;

function createWebSocket(url, protocols) {
  const socket = { url, protocols, close: jest.fn() };
  sockets.push(socket);
  return socket;
}

const advanceTime = (durationMs = 1) =>
  jest.advanceTimersByTimeAsync(durationMs);

function receiveEvent(event) {
  sockets.at(-1).onmessage({ data: JSON.stringify(event) });
}

async function receiveClose(code) {
  sockets.at(-1).onclose({ code });
  await advanceTime();
}

async function addListener() {
  const listener = jest.fn();
  const unsubscribe = services.liveUpdates.subscribe(listener);
  await advanceTime();
  return { listener, unsubscribe };
}

beforeEach(async () => {
  sockets = [];
  services = await loadServices(createTestAdapters({ createWebSocket }));
  await services.session.begin(CANNED_SESSION);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the token is a subprotocol and is absent from the URL', async () => {
  await addListener();

  expect(sockets).toMatchObject([
    {
      url: 'ws://api.test/live',
      protocols: ['lumela.v1', `bearer.${CANNED_SESSION.token}`],
    },
  ]);
});

test('a guest opens no socket', async () => {
  await services.session.end();

  await addListener();

  expect(sockets).toEqual([]);
});

describe('subscription', () => {
  test('two listeners get the events of one socket', async () => {
    const subscriptions = [await addListener(), await addListener()];

    receiveEvent({ type: 'moderation_changed' });

    expect(sockets).toHaveLength(1);
    for (const { listener } of subscriptions) {
      expect(listener.mock.calls).toEqual([[{ type: 'moderation_changed' }]]);
    }
  });

  test('the socket closes with the last listener and stays closed', async () => {
    const [first, second] = [await addListener(), await addListener()];
    first.unsubscribe();
    expect(sockets[0].close).not.toHaveBeenCalled();

    second.unsubscribe();
    await advanceTime(5 * MINUTE_MS);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(1);
  });

  test('a listener that replaces the last one gets a socket without a delay', async () => {
    const { unsubscribe } = await addListener();

    unsubscribe();
    await addListener();

    expect(sockets).toHaveLength(2);
  });

  test('a later listener is not told about a gap before its subscription', async () => {
    const { unsubscribe } = await addListener();
    await receiveClose(ABNORMAL_CLOSE_CODE);
    unsubscribe();

    const { listener } = await addListener();
    sockets.at(-1).onopen();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('reconnection', () => {
  test('the delay doubles while connections fail', async () => {
    await addListener();

    for (const delayMs of [1000, 2000, 4000]) {
      const socketCount = sockets.length;
      await receiveClose(ABNORMAL_CLOSE_CODE);
      await advanceTime(delayMs - 10);
      expect(sockets).toHaveLength(socketCount);
      await advanceTime(10);
      expect(sockets).toHaveLength(socketCount + 1);
    }
  });

  test('a socket that lasted until a heartbeat is replaced without a delay', async () => {
    await addListener();
    receiveEvent({ type: 'heartbeat' });

    await receiveClose(ABNORMAL_CLOSE_CODE);

    expect(sockets).toHaveLength(2);
  });

  test('a minute without a message replaces the socket', async () => {
    await addListener();
    receiveEvent({ type: 'heartbeat' });

    await advanceTime(MINUTE_MS + 10);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
  });

  test('only a replacement socket announces `reconnected`', async () => {
    const { listener } = await addListener();
    sockets[0].onopen();
    await receiveClose(ABNORMAL_CLOSE_CODE);
    await advanceTime(1000);

    sockets[1].onopen();

    expect(listener.mock.calls).toEqual([[{ type: 'reconnected' }]]);
  });

  test('no socket opens until the network returns', async () => {
    services.connectivity.start();
    services.adapters.network.setConnected(false);
    await addListener();
    await advanceTime(MINUTE_MS);
    expect(sockets).toEqual([]);

    services.adapters.network.setConnected(true);
    await advanceTime();

    expect(sockets).toHaveLength(1);
  });
});

describe('session', () => {
  test.each(['unauthorized', 'account_deleted'])(
    'close code 4401 ends the session with %s and opens no further socket',
    async code => {
      services.adapters.fakeApi.setHandler('GET /me', () =>
        createErrorResponse(401, code)
      );
      await addListener();

      await receiveClose(REVOKED_CLOSE_CODE);
      await advanceTime(MINUTE_MS);

      expect(services.session.store.getState()).toMatchObject({
        token: null,
        revocation: { code },
      });
      expect(sockets).toHaveLength(1);
    }
  );

  test('a sign-out closes the socket', async () => {
    await addListener();

    await services.session.end();

    expect(sockets[0].close).toHaveBeenCalled();
  });

  test('the next account gets a socket with its own token', async () => {
    await addListener();
    await services.session.end();
    await advanceTime();

    await services.session.begin(OTHER_SESSION);
    await advanceTime();

    expect(sockets.at(-1).protocols).toContain(`bearer.${OTHER_SESSION.token}`);
  });
});
