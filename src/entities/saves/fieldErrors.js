import { get } from 'react-hook-form';

/** Puts each error under its field. Returns those that name no field of the form. */
export function showFieldErrors(form, errors) {
  const values = form.getValues();
  const fieldErrors = errors.filter(({ field }) => get(values, field) !== undefined);
  fieldErrors.forEach(({ field, code }, index) =>
    form.setError(field, { type: code }, { shouldFocus: index === 0 }),
  );
  return errors.filter(error => !fieldErrors.includes(error));
}

/** Shows the problem's field errors in `form`. Returns the rest of the problem, or null if none is left. */
export function applyProblemToForm(form, { errors = [], ...rest }) {
  const remainingErrors = showFieldErrors(form, errors);
  return errors.length > 0 && remainingErrors.length === 0
    ? null
    : { ...rest, errors: remainingErrors };
}
