import fc from 'fast-check';

import { i18n } from '../../i18n';
import { createFormatters } from '../../i18n/formatters';
import { resolveLanguage } from '../../i18n/languages';
import { METRICS } from '../../utils/metrics';

function buildFormatters(code, languageTag, uses24hourClock = null) {
  return createFormatters({
    deviceLocale: { languageTag, regionCode: languageTag.split('-')[1] },
    uses24hourClock,
    language: resolveLanguage([code]),
    t: i18n.getFixedT('en'),
  });
}

const english = buildFormatters('en', 'en-US');

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 21, 41) }));

describe('numbers', () => {
  test('follow the device locale, not the app language', () => {
    const { formatNumber } = buildFormatters('en', 'de-DE');
    expect(formatNumber(1234.5, 2)).toBe('1.234,50');
  });

  test.each(['formatNumber', 'formatPercent', 'formatDelta'])(
    '%s shows a dash for a pending value',
    name => expect(english[name](null)).toBe('—')
  );

  test.each([
    ['beautyScore', 86, '86'],
    ['symmetry', 91.6, '92'],
    ['goldenDeviationPct', 5.64, '5.6%'],
    ['lengthWidth', 1.5, '1.50'],
  ])('%s of %d is shown as %s', (name, value, expected) => {
    expect(english.formatMetric(METRICS[name], value)).toBe(expected);
  });

  test('a delta that rounds to zero has no sign', () => {
    expect(english.formatDelta(-0.004, 2)).toBe('0.00');
  });

  test('opposite deltas differ only in their sign', () => {
    fc.assert(
      fc.property(fc.double({ min: 0.01, max: 100, noNaN: true }), value => {
        expect(english.formatDelta(-value, 2)).toBe(
          english.formatDelta(value, 2).replace(/^\+/, '−')
        );
      }),
      { seed: 1 }
    );
  });

  test('a delta keeps its sign on the left in Arabic', () => {
    const { formatDelta } = buildFormatters('ar', 'en-US');
    expect(formatDelta(3)).toBe('\u2066+3\u2069');
  });
});

describe('dates', () => {
  test.each([
    ['en', 'en-US', 'December 27'],
    ['en', 'en-GB', '27 December'],
    ['de', 'en-US', '27. Dezember'],
  ])('in %s on a %s device read "%s"', (code, languageTag, expected) => {
    const { formatDate } = buildFormatters(code, languageTag);
    expect(formatDate('2026-12-27', 'long')).toBe(expected);
  });

  test('a distant date has its year', () => {
    expect(english.formatDate('2026-03-01')).toBe('Mar 1, 2026');
  });

  test.each([
    ['2027-01-10', 'Today'],
    ['2027-01-09', 'Yesterday'],
    ['2027-01-08', 'Jan 8'],
  ])('the day %s reads "%s"', (date, expected) => {
    expect(english.formatDay(date)).toBe(expected);
  });

  test("times follow the device's 24-hour setting", () => {
    const { formatDateTime } = buildFormatters('en', 'en-US', true);
    expect(formatDateTime(Date.now())).toBe('Today, 21:41');
  });

  test('relative times use the app language', () => {
    const { formatRelativeTime } = buildFormatters('de', 'en-US');
    expect(formatRelativeTime(new Date(2027, 0, 10, 18, 41))).toBe(
      'vor 3 Stunden'
    );
  });
});
