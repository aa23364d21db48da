import { getCalendars, getLocales } from 'expo-localization';

import { i18n } from '../i18n';
import { createFormatters } from '../i18n/formatters';
import { useLanguage } from './useLanguage';

/** Shared by all components, because an Intl formatter is slow to construct. */
const formattersByLanguage = new Map();

function getFormatters(language) {
  if (!formattersByLanguage.has(language)) {
    formattersByLanguage.set(
      language,
      createFormatters({
        deviceLocale: getLocales()[0],
        uses24hourClock: getCalendars()[0].uses24hourClock,
        language,
        t: i18n.getFixedT(language.code),
      })
    );
  }
  return formattersByLanguage.get(language);
}

/** @returns {ReturnType<typeof createFormatters>} */
export function useFormatters() {
  return getFormatters(useLanguage());
}
