import { useTranslation } from 'react-i18next';

import { i18n } from '../i18n';
import { resolveLanguage } from '../i18n/languages';

/** @returns {import('../i18n/languages').Language} the displayed language */
export function useLanguage() {
  // Subscribes the caller to language changes.
  const translation = useTranslation(undefined, { i18n });
  return resolveLanguage([translation.i18n.language]);
}
