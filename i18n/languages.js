/**
 * @typedef {object} Language
 * @property {string} code ISO 639-1
 * @property {string} nativeName
 * @property {boolean} [isRtl]
 * @property {boolean} [usesSystemScript] the serif lacks the script's glyphs
 * @property {() => object} loadMessages evaluates the catalog on first use
 * @property {() => import('date-fns').Locale} loadDateLocale
 */

export const FALLBACK_LANGUAGE_CODE = 'en';

/** @type {Language[]} */
export const LANGUAGES = [
  {
    code: 'en',
    nativeName: 'English',
    loadMessages: () => require('./messages/en.json'),
    loadDateLocale: () => require('date-fns/locale/en-US').enUS,
  },
  {
    code: 'ar',
    nativeName: 'العربية',
    isRtl: true,
    usesSystemScript: true,
    loadMessages: () => require('./messages/ar.json'),
    loadDateLocale: () => require('date-fns/locale/ar').ar,
  },
  {
    code: 'de',
    nativeName: 'Deutsch',
    loadMessages: () => require('./messages/de.json'),
    loadDateLocale: () => require('date-fns/locale/de').de,
  },
  {
    code: 'es',
    nativeName: 'Español',
    loadMessages: () => require('./messages/es.json'),
    loadDateLocale: () => require('date-fns/locale/es').es,
  },
  {
    code: 'fr',
    nativeName: 'Français',
    loadMessages: () => require('./messages/fr.json'),
    loadDateLocale: () => require('date-fns/locale/fr').fr,
  },
  {
    code: 'hi',
    nativeName: 'हिन्दी',
    usesSystemScript: true,
    loadMessages: () => require('./messages/hi.json'),
    loadDateLocale: () => require('date-fns/locale/hi').hi,
  },
  {
    code: 'it',
    nativeName: 'Italiano',
    loadMessages: () => require('./messages/it.json'),
    loadDateLocale: () => require('date-fns/locale/it').it,
  },
  {
    code: 'ja',
    nativeName: '日本語',
    usesSystemScript: true,
    loadMessages: () => require('./messages/ja.json'),
    loadDateLocale: () => require('date-fns/locale/ja').ja,
  },
  {
    code: 'pt',
    nativeName: 'Português',
    loadMessages: () => require('./messages/pt.json'),
    loadDateLocale: () => require('date-fns/locale/pt-BR').ptBR,
  },
  {
    code: 'ru',
    nativeName: 'Русский',
    loadMessages: () => require('./messages/ru.json'),
    loadDateLocale: () => require('date-fns/locale/ru').ru,
  },
  {
    code: 'zh',
    nativeName: '中文',
    usesSystemScript: true,
    loadMessages: () => require('./messages/zh.json'),
    loadDateLocale: () => require('date-fns/locale/zh-CN').zhCN,
  },
];

/**
 * @param {(string | null | undefined)[]} preferredCodes most preferred first
 * @returns {Language} the first supported language, else English
 */
export function resolveLanguage(preferredCodes) {
  return [...preferredCodes, FALLBACK_LANGUAGE_CODE]
    .map(code => LANGUAGES.find(language => language.code === code))
    .find(Boolean);
}
