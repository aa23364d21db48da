import { CATALOGS, isPluralKey, MESSAGE_KEYS } from './catalogs';

function listRequiredKeys(code) {
  const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
  return MESSAGE_KEYS.flatMap(key =>
    isPluralKey(key)
      ? pluralCategories.map(category => `${key}_${category}`)
      : [key]
  );
}

test.each(Object.entries(CATALOGS))(
  '%s has every message and plural form',
  (code, catalog) => {
    const missingKeys = listRequiredKeys(code).filter(
      key => !catalog.get(key)?.trim()
    );
    expect(missingKeys).toEqual([]);
  }
);
