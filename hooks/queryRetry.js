import { useEffect } from 'react';

import { isRefusal } from '../services/apiError';
import { getRetryDelayMs } from '../services/retryWorker';
import { useServices } from '../stores/servicesContext';

const shouldRetry = ({ state }) =>
  state.error !== null && !isRefusal(state.error);

/**
 * A failure shows at once, and the query repeats with backoff until the server
 * answers. The delay has no jitter, because a changed value restarts the timer.
 */
export const RETRY_QUERY_OPTIONS = {
  networkMode: 'always',
  retry: false,
  refetchInterval: query =>
    shouldRetry(query) &&
    getRetryDelayMs(query.state.error, query.state.errorUpdateCount),
};

/**
 * Repeats the failed queries on screen when the connection returns.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 */
export function useRetryQueriesOnReconnect(queryClient) {
  const { connectivity } = useServices();
  useEffect(
    () =>
      connectivity.subscribeToReconnect(() =>
        queryClient.refetchQueries(
          { type: 'active', predicate: shouldRetry },
          { cancelRefetch: false }
        )
      ),
    [connectivity, queryClient]
  );
}
