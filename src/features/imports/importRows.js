const DUPLICATE_CODES = ['duplicate', 'duplicate_in_file'];

/** `previewRows` has the values of the first rows only, and `errors` names every skipped row. */
export function groupImportRows({ previewRows, errors }) {
  const rowsByNumber = new Map(
    previewRows.map(({ row, values }) => [row, { row, values, errors: [] }]),
  );
  for (const { row, ...error } of errors) {
    if (!rowsByNumber.has(row)) rowsByNumber.set(row, { row, values: {}, errors: [] });
    rowsByNumber.get(row).errors.push(error);
  }

  const groups = { invalid: [], duplicate: [], accepted: [] };
  for (const importRow of rowsByNumber.values()) groups[getRowStatus(importRow)].push(importRow);
  return groups;
}

export function getRowStatus({ errors }) {
  if (errors.length === 0) return 'accepted';
  return DUPLICATE_CODES.includes(errors[0].code) ? 'duplicate' : 'invalid';
}
