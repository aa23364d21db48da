import { createInstance } from 'i18next';

/**
 * Returns i18next's `t` on the app's catalog of `language`.
 *
 * @param {string} language
 */
export function createTranslator(language) {
  const readCatalog = code => ({
    translation: require(`../../i18n/messages/${code}.json`),
  });
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { en: readCatalog('en'), [language]: readCatalog(language) },
  });
  return i18n.t;
}
