/** A page of the rows behind a figure. The first also has `summary`, the figure that all pages add up to. */
export async function fetchRowsPage({ api }, rowsPath, params) {
  const [page, summary] = await Promise.all([
    api.get(rowsPath, { params }),
    params.cursor ? undefined : api.get(`${rowsPath}/summary`, { params }),
  ]);
  return { ...page.data, summary: summary?.data };
}
