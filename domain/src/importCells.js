import { parseAmountInput } from './money.js';
import { foldText } from './search.js';

/**
 * Text, a workbook's number with its format, or a cell that has no usable value.
 *
 * @typedef {{ text: string, number?: number, format?: string, code?: string }} Cell
 */

const SPREADSHEET_ERROR_PATTERN =
  /^#(N\/A|N\/D!?|NAME\?|NAZWA\?|(REF|VALUE|DIV\/0|NUM|NULL|ADR|ARG|DZIEL\/0|LICZBA|ZERO)!|#{2,})$/;
const SCIENTIFIC_NOTATION_PATTERN = /^(\d)(?:[.,](\d+))?E\+(\d+)$/i;
const CURRENCY_SYMBOLS = { PLN: 'zł', EUR: '€|euro', USD: '\\$', GBP: '£' };
/** Hermes lacks `Intl.supportedValuesOf`, so only the server can load this module. */
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
/** A spreadsheet keeps 15 significant digits of a number. */
const MAX_DIGIT_COUNT = 15;

/** Removes binary rounding noise: 0.07 × 100 is 7, not 7.000000000000001. */
export function formatCellNumber(number) {
  return String(Number(number.toPrecision(MAX_DIGIT_COUNT)));
}

function readText({ text }) {
  return {
    value: text
      .split(/\p{Cc}+/u)
      .map(part => part.trim())
      .join(' '),
  };
}

/** A number keeps the leading zeros that its format shows, as in `00000` or `000-000-00-00`. */
function readCode(cell) {
  const { text, number, format = '' } = cell;
  const isRounded = Math.abs(number) >= 10 ** MAX_DIGIT_COUNT;
  if (isRounded) return { code: 'digits_lost' };
  const isPadded = Number.isInteger(number) && /^[0\s\\"-]+$/.test(format);
  return isPadded ? { value: text.padStart(format.match(/0/g)?.length, '0') } : readText(cell);
}

/** A tax ID or phone, which a spreadsheet may have formatted as a number: `5,260,250,274.00`. */
function readDigits(cell) {
  const [, firstDigit, otherDigits = '', exponent] =
    SCIENTIFIC_NOTATION_PATTERN.exec(cell.text) ?? [];
  if (exponent !== undefined) {
    const hasEveryDigit = otherDigits.length === Number(exponent);
    return hasEveryDigit ? { value: firstDigit + otherDigits } : { code: 'digits_lost' };
  }
  const [, digits] = /^(\d{9,}|\d{1,3}(?:[., ]\d{3}){2,3})(?:[.,]00?)?$/.exec(cell.text) ?? [];
  return readCode(digits ? { ...cell, text: digits.replace(/\D/g, '') } : cell);
}

function readProductCode(cell) {
  const isRoundedBarcode = /^\d[.,]\d+E\+\d+$/.test(cell.text);
  return isRoundedBarcode ? readDigits(cell) : readCode(cell);
}

function readTaxId(cell) {
  return readDigits({
    ...cell,
    text: cell.text.replace(/^(\d+)\.(\d+)\.(\d+)\.(\d+)$/, '$1$2$3$4'),
  });
}

function readNumber(number) {
  const text = formatCellNumber(number);
  return /\.\d{3}/.test(text) ? { code: 'too_many_decimals' } : { value: text };
}

function readDecimalText(text) {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) return readNumber(Number(text.replace(',', '.')));
  if (/^-?[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return { code: 'ambiguous_number' };

  const isGroupedInteger = /^-?\d{1,3}([.,])\d{3}(\1\d{3})+$/.test(text);
  const plainText = isGroupedInteger
    ? text.replace(/[.,]/g, '')
    : text.replace(/(\d)['’]/g, '$1 ').replace(/([.,]\d\d)0+$/, '$1');
  const value = parseAmountInput(plainText);
  if (value !== null) return { value };
  return /\d[.,]\d{3,}$/.test(text) ? { code: 'too_many_decimals' } : { value: text };
}

/** The currencies that a label or a number format names, by symbol or by code. */
function listNamedCurrencies(label) {
  // In `[$€-415]`, only `€` is shown.
  const text = label.replace(/\[\$([^\]-]*)[^\]]*\]/g, ' $1 ');
  const symbolMatches = Object.entries(CURRENCY_SYMBOLS)
    .filter(([code, symbol]) => new RegExp(`${symbol}|\\b${code}\\b`, 'i').test(text))
    .map(([code]) => code);
  const codeMatches = text.match(/\b[A-Z]{3}\b/g) ?? [];
  return [...symbolMatches, ...codeMatches.filter(code => CURRENCY_CODES.has(code))];
}

/** An unknown name counts as another currency. */
function isCurrencyName(text, currency) {
  const codes = listNamedCurrencies(text.toUpperCase().replace(/^ZL/, 'ZŁ'));
  return codes.includes(currency) && codes.every(code => code === currency);
}

/** Text in another currency keeps its symbol, and so fails validation. */
function readAmount({ text, number, format = '' }, { currency, label = '', currencyText = '' }) {
  const isForeign =
    listNamedCurrencies(`${label} ${format}`).some(code => code !== currency) ||
    (currencyText !== '' && !isCurrencyName(currencyText, currency));
  if (isForeign) return { code: 'foreign_currency' };
  if (number !== undefined) return readNumber(number);
  const symbols = `(${currency}|${CURRENCY_SYMBOLS[currency] ?? currency})`;
  return readDecimalText(text.replace(new RegExp(`^${symbols}|${symbols}$`, 'i'), '').trim());
}

/** Without a percent sign, 0.23 may mean 23% or 0.23%. */
function readPercentage({ text, number, format = '' }) {
  // A quoted or escaped sign in a format is a literal, which does not scale the number.
  const isFraction = format.replace(/"[^"]*"|\\./g, '').includes('%');
  if (isFraction) return readNumber(number * 100);

  const result =
    number === undefined ? readDecimalText(text.replace(/%$/, '').trim()) : readNumber(number);
  const hasPercentSign = text.endsWith('%') || format.includes('%');
  const isAmbiguous = !hasPercentSign && result.value > 0 && result.value < 1;
  return isAmbiguous ? { code: 'ambiguous_rate' } : result;
}

function readChoice({ text }, { column }) {
  const foldedText = foldText(text);
  const choice = column.choices.find(({ labels, aliases }) =>
    [labels.pl, labels.en, ...aliases].some(label => foldText(label) === foldedText),
  );
  return choice ? { value: choice.value } : { code: 'unknown_choice' };
}

const READERS_BY_TYPE = {
  text: readText,
  multiline: ({ text }) => ({ value: text }),
  email: readText,
  code: readProductCode,
  taxId: readTaxId,
  phone: readDigits,
  amount: readAmount,
  percentage: readPercentage,
  choice: readChoice,
};

/**
 * Gives the value as a form would send it, or the reason why the cell cannot be read with certainty.
 *
 * @param {Cell} cell Trimmed and not empty.
 * @param {object} options
 * @param {import('./spreadsheetColumns.js').SpreadsheetColumn} options.column
 * @param {string} options.currency The one that an amount is stored in.
 * @param {string} [options.label] The column's heading, and any note on the currency above it.
 * @param {string} [options.currencyText] The row's cell in the file's currency column.
 * @returns {{ value?: unknown, code?: string }}
 */
export function readCell(cell, options) {
  if (cell.code) return { code: cell.code };
  if (SPREADSHEET_ERROR_PATTERN.test(cell.text)) return { code: 'cell_error' };
  if (cell.text.includes('\uFFFD')) return { code: 'garbled_text' };
  return READERS_BY_TYPE[options.column.type](cell, options);
}
