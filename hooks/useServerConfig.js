import { useQuery } from '@tanstack/react-query';

import { useServices } from '../stores/servicesContext';
import { RETRY_QUERY_OPTIONS } from './queryRetry';

/**
 * @returns {import('../types/api').components['schemas']['ClientConfig'] | null}
 *   null until the server has answered
 */
export function useServerConfig() {
  const { api } = useServices();
  const { data } = useQuery({
    ...RETRY_QUERY_OPTIONS,
    queryKey: ['serverConfig'],
    queryFn: () => api.request('GET', '/config', { token: null }),
    staleTime: Infinity,
  });
  return data ?? null;
}
