import { normalizeEmail } from '@parafa/domain/users';

/** Keeps the file's order, except that a manager's row moves before those of their reports. */
export function sortManagersFirst(rows, readInput) {
  const rowsByEmail = new Map();
  const managerEmailsByRow = new Map();
  // In reverse, so that the first row with an address replaces the later ones.
  for (const row of rows.toReversed()) {
    const { email, managerEmail } = readInput(row);
    if (email) rowsByEmail.set(normalizeEmail(email), row);
    if (managerEmail) managerEmailsByRow.set(row, normalizeEmail(managerEmail));
  }
  const findManagerRow = row => rowsByEmail.get(managerEmailsByRow.get(row));

  const visitedRows = new Set();
  return rows.flatMap(firstRow => {
    const chain = [];
    for (let row = firstRow; row && !visitedRows.has(row); row = findManagerRow(row)) {
      visitedRows.add(row);
      chain.push(row);
    }
    return chain.reverse();
  });
}
