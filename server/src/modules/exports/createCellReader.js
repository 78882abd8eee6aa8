/**
 * Returns a function that gives a row's cell as a string, or null for an empty one: a choice as its
 * label, a timestamp as `YYYY-MM-DD` and a number with a decimal point.
 *
 * @param {import('./service.js').Locale} locale
 */
export function createCellReader({ language, timeZone }) {
  // Sweden's date format is ISO 8601.
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });

  return function readCell(row, { field, type, choices }) {
    const value = row[field] ?? '';
    if (value === '') return null;
    if (type === 'choice') return choices.find(choice => choice.value === value).labels[language];
    return type === 'timestamp' ? dateFormat.format(new Date(value)) : String(value);
  };
}
