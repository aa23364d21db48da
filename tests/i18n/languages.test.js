import { expo } from '../../app.json';
import { LANGUAGES, resolveLanguage } from '../../i18n/languages';

test.each([
  [['ja', 'de'], 'ja'],
  [[null, 'de'], 'de'],
  [[null, 'sv', 'fr'], 'fr'],
  [[null, 'sv'], 'en'],
])('the preferences %j resolve to %s', (preferredCodes, expectedCode) => {
  expect(resolveLanguage(preferredCodes).code).toBe(expectedCode);
});

describe.each(LANGUAGES)('$code', ({ code, loadDateLocale }) => {
  test('has a date-fns locale', () => {
    expect(loadDateLocale().code.split('-')[0]).toBe(code);
  });

  test('has every iOS permission text', () => {
    const { ios } = require(`../../${expo.locales[code]}`);
    expect(Object.keys(ios)).toEqual(Object.keys(expo.ios.infoPlist));
  });
});
