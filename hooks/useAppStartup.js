import Ionicons from '@expo/vector-icons/Ionicons';
import { CormorantGaramond_500Medium } from '@expo-google-fonts/cormorant-garamond/500Medium';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { getPreferredLanguage, i18n } from '../i18n';
import { useServices } from '../stores/servicesContext';
import { serifFonts } from '../utils/typography';

const FONT_SOURCES = {
  [serifFonts.medium]: CormorantGaramond_500Medium,
  [serifFonts.semibold]: CormorantGaramond_600SemiBold,
  ...Ionicons.font,
};

/** A change of direction reloads the app, so this runs on saved state only. */
async function applySavedLanguage({ settings, adapters }) {
  const language = getPreferredLanguage(settings.store.getState().language);
  await i18n.changeLanguage(language.code);
  await adapters.layoutDirection.apply(Boolean(language.isRtl));
}

async function loadApp(services) {
  await Promise.all([loadAsync(FONT_SOURCES), services.load()]);
  await applySavedLanguage(services);
}

/**
 * Loads fonts, storage and the language, then runs the background workers and
 * follows the language setting. A failure is thrown to the error boundary.
 *
 * @returns {boolean} whether screens can render
 */
export function useAppStartup() {
  const services = useServices();
  const [isReady, setIsReady] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    loadApp(services).then(() => setIsReady(true), setError);
  }, [services]);

  useEffect(() => {
    if (!isReady) return undefined;
    const stopWorkers = services.start();
    const unsubscribe = services.settings.store.subscribe((state, previous) => {
      if (state.language !== previous.language) {
        applySavedLanguage(services).catch(setError);
      }
    });
    return () => {
      unsubscribe();
      stopWorkers();
    };
  }, [isReady, services]);

  if (error) throw error;
  return isReady;
}
