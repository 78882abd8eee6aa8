const DECIMAL_PATTERN = /^(-?)(\d{1,10})(?:\.(\d{1,2}))?$/;
const AMOUNT_INPUT_PATTERN = /^(-?)(\d{1,3}(?: \d{3})+|\d+)(?:[.,](\d{1,2}))?$/;
const GROUPED_AMOUNT_PATTERNS = [
  /^(-?)(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
  /^(-?)(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
];

/** The currencies that forms offer first. The API takes any ISO 4217 code. */
export const COMMON_CURRENCIES = [
  'PLN',
  'EUR',
  'USD',
  'GBP',
  'CHF',
  'CZK',
  'DKK',
  'HUF',
  'NOK',
  'RON',
  'SEK',
  'UAH',
];

/** Whether `value` is a string that fits decimal(12,2), such as `"-100.50"`. */
export function isAmount(value) {
  return typeof value === 'string' && DECIMAL_PATTERN.test(value);
}

export function isCurrencyCode(value) {
  return typeof value === 'string' && /^[A-Z]{3}$/.test(value);
}

export function toMinorUnits(amount) {
  const match = DECIMAL_PATTERN.exec(amount);
  if (!match) throw new RangeError(`amount=${amount} is not a decimal(12,2) string`);
  const [, sign, integerDigits, fractionDigits = ''] = match;
  const magnitude = Number(integerDigits + fractionDigits.padEnd(2, '0'));
  return sign && magnitude !== 0 ? -magnitude : magnitude;
}

export function fromMinorUnits(minorUnits) {
  const digits = String(Math.abs(minorUnits)).padStart(3, '0');
  return `${minorUnits < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumAmounts(amounts) {
  return fromMinorUnits(amounts.reduce((sum, amount) => sum + toMinorUnits(amount), 0));
}

/** Gives a valid amount two decimal places. Any other value is left for `checkAmount`. */
export function normalizeAmount(amount) {
  return isAmount(amount) ? fromMinorUnits(toMinorUnits(amount)) : amount;
}

/**
 * Reads an amount as people type it: `60,50`, `60.50`, `1 234,56`, `1,234.56`.
 * Returns null for anything else, including the ambiguous `1,234`.
 */
export function parseAmountInput(text) {
  const normalizedText = text.trim().replace(/\s+/g, ' ').replace('−', '-');
  const match = [AMOUNT_INPUT_PATTERN, ...GROUPED_AMOUNT_PATTERNS]
    .map(pattern => pattern.exec(normalizedText))
    .find(Boolean);
  if (!match) return null;

  const [, sign, integerPart, fractionDigits = '0'] = match;
  const amount = `${sign}${integerPart.replace(/\D/g, '')}.${fractionDigits}`;
  return isAmount(amount) ? normalizeAmount(amount) : null;
}

/** `text` as an amount, or unchanged if it does not parse, so that validation reports it. */
export function normalizeAmountInput(text) {
  return parseAmountInput(text) ?? text;
}
