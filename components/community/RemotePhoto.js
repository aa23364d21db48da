import { useMemo } from 'react';

import { useServices } from '../../stores/servicesContext';
import { useSessionStore } from '../../stores/sessionStore';
import { FacePhoto } from '../FacePhoto';

/** Width over height of the portraits that the server frames. */
export const REMOTE_PHOTO_ASPECT_RATIO = 0.8;

/**
 * A portrait that the server authorises on every read. Other props go to `FacePhoto`.
 *
 * @param {{ mediaKey: string }} props
 */
export function RemotePhoto({ mediaKey, ...props }) {
  const { apiUrl } = useServices().adapters;
  const token = useSessionStore(state => state.token);
  const source = useMemo(
    () => ({
      uri: `${apiUrl}/media/${mediaKey}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [apiUrl, mediaKey, token]
  );
  return <FacePhoto source={source} {...props} />;
}
