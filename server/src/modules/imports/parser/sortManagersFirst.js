import { normalizeEmail } from '@parafa/domain/users';

/** Keeps the file's order, except that a manager's row moves before those of their reports. */
export function sortManagersFirst(rows) {
  const rowsByEmail = new Map(
    rows
      .filter(({ input }) => input.email)
      .map(row => [normalizeEmail(row.input.email), row])
      // The first row with an address replaces the later ones.
      .reverse(),
  );
  const findManagerRow = ({ input }) =>
    input.managerEmail && rowsByEmail.get(normalizeEmail(input.managerEmail));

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
