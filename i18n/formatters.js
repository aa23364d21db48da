import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

import { roundMetricValue } from '../utils/metrics';

/** Shown in place of a value whose analysis has not finished. */
export const PENDING_VALUE = '—';

const MINUS_SIGN = '\u2212';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const MAX_DAYS_WITHOUT_YEAR = 180;
const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  long: { month: 'long', day: 'numeric' },
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  weekday: { weekday: 'short' },
  month: { month: 'long' },
};

/** @typedef {Date | number | string} DateInput a string is ISO 8601 */

const convertToDate = input =>
  typeof input === 'string' ? parseISO(input) : new Date(input);

function createNumberFormatters({ deviceLocale, language }) {
  const numberFormats = new Map();

  function formatWithStyle(value, style, decimals) {
    const key = `${style}:${decimals}`;
    if (!numberFormats.has(key)) {
      numberFormats.set(
        key,
        new Intl.NumberFormat(deviceLocale.languageTag, {
          style,
          minimumFractionDigits: decimals,
          maximumFractionDigits: decimals,
        })
      );
    }
    return numberFormats.get(key).format(value);
  }

  /** A null `value` gives `PENDING_VALUE`, here and in the functions below. */
  function formatNumber(value, decimals = 0) {
    if (value === null) return PENDING_VALUE;
    return formatWithStyle(value, 'decimal', decimals);
  }

  /** `value` is in percent: 82 gives "82%". */
  function formatPercent(value, decimals = 0) {
    if (value === null) return PENDING_VALUE;
    return formatWithStyle(value / 100, 'percent', decimals);
  }

  /** "+3", "−0.02" or "0". Intl's `signDisplay` is missing on iOS. */
  function formatDelta(value, decimals = 0) {
    if (value === null) return PENDING_VALUE;
    const magnitude = Number(Math.abs(value).toFixed(decimals));
    const digits = formatNumber(magnitude, decimals);
    if (magnitude === 0) return digits;
    const signed = `${value > 0 ? '+' : MINUS_SIGN}${digits}`;
    return language.isRtl
      ? `${LEFT_TO_RIGHT_ISOLATE}${signed}${POP_DIRECTIONAL_ISOLATE}`
      : signed;
  }

  /** @param {import('../utils/metrics').Metric} metric */
  function formatMetric(metric, value) {
    if (value === null) return PENDING_VALUE;
    const format = metric.isPercent ? formatPercent : formatNumber;
    return format(roundMetricValue(metric, value), metric.decimals);
  }

  return { formatNumber, formatPercent, formatDelta, formatMetric };
}

function createDateFormatters({ deviceLocale, language, uses24hourClock, t }) {
  // The app language supplies the words, the device region the field order.
  const locale = [language.code, deviceLocale.regionCode]
    .filter(Boolean)
    .join('-');
  const dateFormats = new Map();

  /** A format keeps the time zone of its creation, so the offset is in its key. */
  function formatWithOptions(date, options) {
    const key = JSON.stringify([options, date.getTimezoneOffset()]);
    if (!dateFormats.has(key)) {
      dateFormats.set(key, new Intl.DateTimeFormat(locale, options));
    }
    return dateFormats.get(key).format(date);
  }

  /**
   * Adds the year to a date more than `MAX_DAYS_WITHOUT_YEAR` from today.
   *
   * @param {DateInput} input
   * @param {keyof typeof DATE_STYLES} [style]
   */
  function formatDate(input, style = 'short') {
    const date = convertToDate(input);
    const options = DATE_STYLES[style];
    const dayCount = Math.abs(differenceInCalendarDays(date, Date.now()));
    const needsYear = options.month && dayCount > MAX_DAYS_WITHOUT_YEAR;
    const year = needsYear ? 'numeric' : undefined;
    return formatWithOptions(date, { ...options, year });
  }

  /** "Today", "Yesterday", else as `formatDate`. */
  function formatDay(input, style) {
    const date = convertToDate(input);
    if (isToday(date)) return t('common.today');
    if (isYesterday(date)) return t('common.yesterday');
    return formatDate(date, style);
  }

  /** @param {DateInput} input */
  function formatTime(input) {
    const hourCycle = { true: 'h23', false: 'h12' }[uses24hourClock];
    return formatWithOptions(convertToDate(input), {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle,
    });
  }

  /** "Today, 9:41 AM" */
  function formatDateTime(input) {
    return t('common.dateTime', {
      day: formatDay(input),
      time: formatTime(input),
    });
  }

  /** "3 hours ago" or "in 2 days" */
  function formatRelativeTime(input) {
    return formatDistanceToNowStrict(convertToDate(input), {
      addSuffix: true,
      locale: language.loadDateLocale(),
    });
  }

  return {
    formatDate,
    formatDay,
    formatTime,
    formatDateTime,
    formatRelativeTime,
  };
}

/**
 * @param {object} context
 * @param {{ languageTag: string, regionCode: string | null }} context.deviceLocale
 * @param {boolean | null} context.uses24hourClock null uses the locale default
 * @param {import('./languages').Language} context.language
 * @param {import('i18next').TFunction} context.t
 */
export function createFormatters(context) {
  return {
    ...createNumberFormatters(context),
    ...createDateFormatters(context),
  };
}
