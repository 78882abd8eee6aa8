import ExcelJS from 'exceljs';

export function postImport(client, kind, content, fields = {}) {
  return client
    .post(`/imports/${kind}`)
    .attach('file', Buffer.from(content), 'import')
    .field(fields);
}

export async function importFile(client, kind, content, fields) {
  return (await postImport(client, kind, content, fields).expect(200)).body;
}

/** The named fields of each record, in the list's order. */
export async function listFieldValues(client, kind, fields) {
  const { items } = (await client.get(`/${kind}`)).body;
  return items.map(record => fields.map(field => record[field]));
}

/** @param {Record<string, unknown[][]>} rowsBySheetName A cell may be `{ value, numFmt }`. */
export async function buildWorkbook(rowsBySheetName) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    const sheet = workbook.addWorksheet(name);
    rows.forEach((cells, rowIndex) =>
      cells.forEach((cell, columnIndex) =>
        Object.assign(
          sheet.getCell(rowIndex + 1, columnIndex + 1),
          cell?.numFmt ? cell : { value: cell },
        ),
      ),
    );
  }
  return workbook.xlsx.writeBuffer();
}
