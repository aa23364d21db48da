// Hermes has no Intl.PluralRules, and i18next reads it during initialisation.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { FALLBACK_LANGUAGE_CODE, resolveLanguage } from './languages';

const catalogBackend = {
  type: 'backend',
  init() {},
  read(code, _namespace, callback) {
    callback(null, resolveLanguage([code]).loadMessages());
  },
};

export const i18n = createInstance();

i18n
  .use(catalogBackend)
  .use(initReactI18next)
  .init({
    lng: FALLBACK_LANGUAGE_CODE,
    fallbackLng: FALLBACK_LANGUAGE_CODE,
    initAsync: false,
    // Messages are rendered as text, never as markup.
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });

// `{{count, number}}` follows the device locale, like every other number.
const numberFormat = new Intl.NumberFormat(getLocales()[0].languageTag);
i18n.services.formatter.add('number', value => numberFormat.format(value));

/**
 * @param {string | null} savedCode the user's choice; null follows the device
 * @returns {import('./languages').Language}
 */
export function getPreferredLanguage(savedCode) {
  const deviceCodes = getLocales().map(locale => locale.languageCode);
  return resolveLanguage([savedCode, ...deviceCodes]);
}
