import { normalizeAmount } from '@parafa/domain/money';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import { parseISO } from 'date-fns/parseISO';

const NO_BREAK_SPACE = '\u00A0';

// Numbers are formatted here because Hermes delegates Intl to each OS, whose output differs.
const LOCALES = {
  en: {
    dateLocale: enGB,
    decimalSeparator: '.',
    groupSeparator: ',',
    addCurrency: (number, currency) => `${currency}${NO_BREAK_SPACE}${number}`,
  },
  pl: {
    dateLocale: pl,
    decimalSeparator: ',',
    groupSeparator: NO_BREAK_SPACE,
    addCurrency: (number, currency) =>
      `${number}${NO_BREAK_SPACE}${currency === 'PLN' ? 'zł' : currency}`,
  },
};

const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

/** `parseISO` reads a date-only string as local midnight, where `new Date` reads it as UTC. */
function toDate(value) {
  return typeof value === 'string' ? parseISO(value) : value;
}

function createDateFormatters({ dateLocale }, t, clock) {
  const formatPattern = (value, pattern) => format(toDate(value), pattern, { locale: dateLocale });
  const formatDate = value => formatPattern(value, 'd MMM yyyy');
  const formatTime = value => formatPattern(value, 'HH:mm');
  const formatShortDate = value =>
    isSameYear(toDate(value), clock.now())
      ? formatPattern(value, `d${NO_BREAK_SPACE}MMM`)
      : formatDate(value);

  function formatRelativeDate(value, { isSentenceStart = false } = {}) {
    const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(toDate(value), clock.now())];
    if (!key) return formatShortDate(value);
    return isSentenceStart ? t(key) : t(key).toLowerCase();
  }

  function formatDateRange({ from, to }, { isShort = false } = {}) {
    const formatDay = isShort ? formatShortDate : formatDate;
    return from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
  }

  /** A period within one day, its closing midnight included, shows its date only with `hasDate`. */
  function formatPeriod({ start, end }, { hasDate = false } = {}) {
    const formatMoment = value => `${formatShortDate(value)}, ${formatTime(value)}`;
    if (!isSameDay(toDate(start), toDate(end) - 1)) {
      return `${formatMoment(start)} – ${formatMoment(end)}`;
    }
    return `${hasDate ? formatMoment(start) : formatTime(start)}–${formatTime(end)}`;
  }

  return {
    formatPeriod,
    formatMonth: value =>
      formatPattern(value, 'LLLL yyyy').replace(/^./, letter => letter.toUpperCase()),
    formatShortMonth: value => formatPattern(value, 'LLL'),
    formatDate,
    formatDateRange,
    formatShortDate,
    formatTime,
    formatRelativeDate,
    formatDateTime: value => `${formatDate(value)}, ${formatTime(value)}`,
    formatRelativeDateTime: (value, options) =>
      `${formatRelativeDate(value, options)}, ${formatTime(value)}`,
    formatWeekday: (value, { isLong = false } = {}) =>
      formatPattern(value, isLong ? 'EEEE' : 'EEE'),
  };
}

function createNumberFormatters({ decimalSeparator, groupSeparator, addCurrency }) {
  function formatDecimal(decimal) {
    const [integerPart, fractionPart] = decimal.split('.');
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    return fractionPart ? `${groupedPart}${decimalSeparator}${fractionPart}` : groupedPart;
  }

  function formatNumber(number, { maxFractionDigits = 2 } = {}) {
    return formatDecimal(String(Number(Number(number).toFixed(maxFractionDigits))));
  }

  function formatFileSize(sizeBytes) {
    if (sizeBytes < 1024) return `${sizeBytes}${NO_BREAK_SPACE}B`;
    const kilobytes = Math.round(sizeBytes / 1024);
    if (kilobytes < 1000) return `${kilobytes}${NO_BREAK_SPACE}kB`;
    return `${formatNumber(sizeBytes / 1024 ** 2, { maxFractionDigits: 1 })}${NO_BREAK_SPACE}MB`;
  }

  const formatAmount = amount => formatDecimal(normalizeAmount(amount));

  return {
    formatNumber,
    formatFileSize,
    formatAmount,
    formatFactor: formatDecimal,
    formatFactorInput: factor => factor?.replace('.', decimalSeparator) ?? '',
    formatMoney: (amount, currency) => addCurrency(formatAmount(amount), currency),
    formatAmountInput: amount =>
      amount ? normalizeAmount(amount).replace('.', decimalSeparator) : '',
  };
}

/** Dates are a `Date`, `YYYY-MM-DD` or an ISO timestamp. Amounts are decimal strings. */
export function createFormatters({ language, t, clock }) {
  const locale = LOCALES[language];
  return { ...createDateFormatters(locale, t, clock), ...createNumberFormatters(locale) };
}
