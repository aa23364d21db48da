import { useSyncExternalStore } from 'react';

import { i18n } from '../i18n';
import { resolveLanguage } from '../i18n/languages';

const getLanguageCode = () => i18n.language;

function subscribeToLanguage(listener) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/**
 * Every text and icon calls this, so it avoids `useTranslation`, which copies
 * the i18next instance for each component.
 *
 * @returns {import('../i18n/languages').Language} the displayed language
 */
export function useLanguage() {
  const code = useSyncExternalStore(subscribeToLanguage, getLanguageCode);
  return resolveLanguage([code]);
}
