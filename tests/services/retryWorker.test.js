import { ApiError } from '../../services/apiError';
import { createConnectivityService } from '../../services/connectivity';
import { createRetryWorker } from '../../services/retryWorker';

const MINUTE_MS = 60_000;
/** Runs after delays of 0, 1, 2, 4, 8, 16 and 20 s. */
const RUN_COUNT_IN_FIRST_MINUTE = 7;

let connectivity;

function failRequest(details) {
  throw new ApiError({ code: 'network_error', message: 'Failed', ...details });
}

function startWorker(implementation) {
  const task = jest.fn(async () => implementation());
  createRetryWorker({ task, connectivity }).start();
  return task;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  connectivity = createConnectivityService({});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a failing task is repeated with exponential backoff', async () => {
  const task = startWorker(failRequest);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(task).toHaveBeenCalledTimes(RUN_COUNT_IN_FIRST_MINUTE);
});

test('a task whose first request succeeds and whose second gets no response backs off', async () => {
  const task = startWorker(() => {
    connectivity.setServerReachable(true);
    connectivity.setServerReachable(false);
    failRequest();
  });

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(task).toHaveBeenCalledTimes(RUN_COUNT_IN_FIRST_MINUTE);
});

test('a reconnection ends the backoff', async () => {
  const task = startWorker(failRequest);
  connectivity.setServerReachable(false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  task.mockClear();

  connectivity.setServerReachable(true);
  await jest.advanceTimersByTimeAsync(1500);

  expect(task).toHaveBeenCalledTimes(2);
});

test('Retry-After extends the delay', async () => {
  const task = startWorker(() =>
    failRequest({ status: 429, retryAfterSeconds: 90 })
  );

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(task).toHaveBeenCalledTimes(1);
});

test("a task's own response does not run it again", async () => {
  connectivity.setServerReachable(false);
  const task = startWorker(() => connectivity.setServerReachable(true));

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(task).toHaveBeenCalledTimes(1);
});
