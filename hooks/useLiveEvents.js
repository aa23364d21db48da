import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../stores/servicesContext';

/**
 * Calls `onEvent` for each community event while the component is mounted.
 *
 * @param {(event: import('../services/community/liveUpdates').LiveEvent) => void} onEvent
 */
export function useLiveEvents(onEvent) {
  const { liveUpdates } = useServices();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(
    () => liveUpdates.subscribe(event => handleEvent(event)),
    [liveUpdates]
  );
}
