import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';

/* The readers here share no code with the libraries that write the files. */

export const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

export async function downloadExport(client, kind, query) {
  const request = client.get(`/exports/${kind}`, { language: 'en', ...query });
  return (await request.responseType('blob').expect(200)).body;
}

function toObjects([headings, ...rows]) {
  return rows.map(row =>
    Object.fromEntries(headings.map((heading, index) => [heading, row[index]])),
  );
}

/** The rows of each sheet by its name, with each cell under its heading. */
async function parseWorkbook(bytes) {
  const sheets = await readExcelFile(bytes);
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, toObjects(data)]));
}

export async function readXlsxRows(client, kind, query) {
  const [rows] = Object.values(await parseWorkbook(await downloadExport(client, kind, query)));
  return rows;
}

export async function readCsvRows(client, kind, query) {
  const bytes = await downloadExport(client, kind, { ...query, format: 'csv' });
  return toObjects(Papa.parse(bytes.toString(), { delimiter: ';', skipEmptyLines: true }).data);
}

/** The name and content of each entry. */
async function parseZip(bytes) {
  const archive = await promisify(yauzl.fromBuffer)(bytes);
  const openEntry = promisify(archive.openReadStream.bind(archive));
  const entries = [];
  archive.on('entry', entry => entries.push(entry));
  await once(archive, 'end');
  return Promise.all(
    entries.map(async entry => [entry.fileName, await buffer(await openEntry(entry))]),
  );
}

export async function readMonthEnd(client, query) {
  const bytes = await downloadExport(client, 'month-end', { ...JANUARY, ...query });
  const [[, workbook], ...files] = await parseZip(bytes);
  return { sheets: await parseWorkbook(workbook), files: Object.fromEntries(files) };
}
