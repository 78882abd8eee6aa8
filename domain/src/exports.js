import { checkRequired, collectErrors } from './validation.js';

export const EXPORT_FORMATS = ['xlsx', 'csv'];

export function isPeriodRequired(kind) {
  return kind === 'documents' || kind === 'month-end';
}

/** `from` and `to` are `YYYY-MM-DD`, and both belong to the period. */
export function validateExport({ kind, from, to }) {
  if (!isPeriodRequired(kind)) return [];
  return collectErrors({
    from: checkRequired(from),
    to: checkRequired(to) ?? (to < from && 'period_reversed'),
  });
}
