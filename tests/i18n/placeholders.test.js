import { CATALOGS, isPluralKey, removePluralSuffix } from './catalogs';

/** A plural form such as Arabic's dual can express its count in words. */
function listPlaceholders(message, key) {
  const isCountOptional =
    isPluralKey(removePluralSuffix(key)) && !key.endsWith('_other');
  return [...new Set(message.match(/{{.*?}}/g))]
    .filter(placeholder => !(isCountOptional && /^{{count\b/.test(placeholder)))
    .sort();
}

function getEnglishMessage(key) {
  const baseKey = removePluralSuffix(key);
  return CATALOGS.en.get(isPluralKey(baseKey) ? `${baseKey}_other` : key);
}

describe.each(Object.entries(CATALOGS))('%s', (_code, catalog) => {
  test('has no key that English lacks', () => {
    const keys = [...catalog.keys()];
    expect(keys.filter(key => !getEnglishMessage(key))).toEqual([]);
  });

  test('has the placeholders of the English messages', () => {
    const mapPlaceholders = getMessage =>
      [...catalog.keys()].map(key => [
        key,
        ...listPlaceholders(getMessage(key) ?? '', key),
      ]);
    expect(mapPlaceholders(key => catalog.get(key))).toEqual(
      mapPlaceholders(getEnglishMessage)
    );
  });
});
