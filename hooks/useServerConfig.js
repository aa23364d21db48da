import { useQuery } from '@tanstack/react-query';

import { useServices } from '../stores/servicesContext';

const RETRY_INTERVAL_MS = 5000;

/**
 * @returns {import('../types/api').components['schemas']['ClientConfig'] | null}
 *   null until the server has answered
 */
export function useServerConfig() {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['serverConfig'],
    queryFn: () => api.request('GET', '/config', { token: null }),
    staleTime: Infinity,
    retry: false,
    refetchInterval: query => (query.state.data ? false : RETRY_INTERVAL_MS),
  });
  return data ?? null;
}
