import {
  QueryClient,
  QueryClientProvider,
  useQuery,
} from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import {
  RETRY_QUERY_OPTIONS,
  useRetryQueriesOnReconnect,
} from '../../hooks/queryRetry';
import { ApiError } from '../../services/apiError';
import { createConnectivityService } from '../../services/connectivity';
import { ServicesContext } from '../../stores/servicesContext';

const MINUTE_MS = 60_000;

let connectivity;

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders a query that always fails with `details`, and returns its `queryFn`. */
function renderFailingQuery(details) {
  const queryClient = new QueryClient();
  const queryFn = jest
    .fn()
    .mockRejectedValue(new ApiError({ message: 'Failed', ...details }));
  renderHook(
    () => {
      useRetryQueriesOnReconnect(queryClient);
      useQuery({ ...RETRY_QUERY_OPTIONS, queryKey: ['test'], queryFn });
    },
    {
      wrapper: ({ children }) => (
        <ServicesContext value={{ connectivity }}>
          <QueryClientProvider client={queryClient}>
            {children}
          </QueryClientProvider>
        </ServicesContext>
      ),
    }
  );
  return queryFn;
}

beforeEach(() => {
  jest.useFakeTimers();
  connectivity = createConnectivityService({});
});

afterEach(() => jest.useRealTimers());

test.each([
  // Delays of 1, 2, 4, 8, 16 and 20 s.
  [7, { code: 'network_error' }],
  [1, { code: 'rate_limited', status: 429, retryAfterSeconds: 90 }],
  [1, { code: 'not_found', status: 404 }],
])('a minute has %i attempts for %j', async (expectedCount, details) => {
  const queryFn = renderFailingQuery(details);

  await advanceTime(MINUTE_MS);

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});

test('a reconnection repeats a failed query without a delay', async () => {
  const queryFn = renderFailingQuery({ code: 'network_error' });
  connectivity.setServerReachable(false);
  await advanceTime(MINUTE_MS);
  queryFn.mockClear();

  connectivity.setServerReachable(true);
  await advanceTime(1);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
