import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createCaptureSession } from '../services/captureSession';
import { useServices } from '../stores/servicesContext';

/** Returns a capture session and its state. Unmounting cancels its scan. */
export function useCaptureSession() {
  const services = useServices();
  const [session] = useState(() => createCaptureSession(services));

  useEffect(() => {
    services.faceAnalyzer
      .warmUp()
      .catch(error => console.warn('Loading the face models failed', error));
    return () => {
      session.reset();
    };
  }, [services, session]);

  return { session, state: useStore(session.store) };
}
