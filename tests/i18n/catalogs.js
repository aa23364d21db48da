import { LANGUAGES } from '../../i18n/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`)
  );
}

/** For each language code, a map from dotted key to message. */
export const CATALOGS = Object.fromEntries(
  LANGUAGES.map(({ code, loadMessages }) => [
    code,
    new Map(flattenMessages(loadMessages())),
  ])
);

export const removePluralSuffix = key => key.replace(PLURAL_SUFFIX, '');

/** The English keys as code refers to them, without plural suffixes. */
export const MESSAGE_KEYS = [
  ...new Set([...CATALOGS.en.keys()].map(removePluralSuffix)),
];

export const isPluralKey = key => CATALOGS.en.has(`${key}_other`);
