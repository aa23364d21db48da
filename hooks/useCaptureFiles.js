import { useQuery } from '@tanstack/react-query';

import { useServices } from '../stores/servicesContext';
import { RETRY_QUERY_OPTIONS } from './queryRetry';

/** A record's files never change. */
const FILE_QUERY_OPTIONS = { ...RETRY_QUERY_OPTIONS, staleTime: Infinity };

/**
 * Returns the URI of a record's photo, or null while it loads or cannot be
 * downloaded. A failed download is repeated while the photo is on screen.
 *
 * @param {import('../services/records/recordSchema').StoredRecord | null | undefined} record
 * @returns {string | null}
 */
export function usePhotoUri(record) {
  const { captureFiles } = useServices();
  const { data } = useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ['photoUri', record?.id],
    queryFn: () => captureFiles.getPhotoUri(record),
    enabled: Boolean(record?.photo),
  });
  return data ?? null;
}

/**
 * Returns a record's landmarks, or null while they load.
 *
 * @param {import('../services/records/recordSchema').StoredRecord | null | undefined} record
 * @returns {number[][] | null}
 */
export function useLandmarks(record) {
  const { captureFiles } = useServices();
  const { data } = useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ['landmarks', record?.id],
    queryFn: () => captureFiles.readLandmarks(record),
    enabled: Boolean(record?.photo),
  });
  return data ?? null;
}
