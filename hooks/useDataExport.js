import { useEffect, useRef, useState } from 'react';

import { useServices } from '../stores/servicesContext';
import { useAction } from './useAction';

/** Runs one export at a time. Leaving the screen cancels it. */
export function useDataExport() {
  const { dataExport } = useServices();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);
  const creation = useAction(async ({ includesServer }) => {
    controllerRef.current = new AbortController();
    setProgress(null);
    return dataExport.createArchive({
      includesServer,
      signal: controllerRef.current.signal,
      onProgress: setProgress,
    });
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    isRunning: creation.isPending,
    error: creation.error,
    /** @type {import('../services/export/dataExport').ExportResult | null | undefined} */
    archive: creation.data,
    includesServer: creation.variables?.includesServer,

    /** @param {{ includesServer: boolean }} options */
    start: options => creation.mutate(options),

    cancel() {
      controllerRef.current?.abort();
      creation.reset();
    },
  };
}
