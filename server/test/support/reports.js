export async function getReport(client, name, query) {
  return (await client.get(`/reports/${name}`, query).expect(200)).body;
}

/** Reads every page, two rows at a time. */
export async function listReportRows(client, name, query) {
  const rows = [];
  let cursor;
  do {
    const page = await getReport(client, name, { ...query, limit: 2, cursor });
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

/** The count and sum of decimal strings, computed without the server's money functions. */
export function sumAmounts(amounts) {
  const minorUnits = amounts.reduce((sum, amount) => sum + Math.round(Number(amount) * 100), 0);
  return { count: amounts.length, amount: (minorUnits / 100).toFixed(2) };
}

export function pickAmountFigure({ count, amount }) {
  return { count, amount };
}
