import { listAttachments } from '@parafa/domain/attachments';
import { createReadStream } from 'node:fs';

import { CLAIM_LINE_COLUMNS, INVOICE_COLUMNS } from './columns.js';
import { readClaimLines, readDocuments } from './repository.js';
import { findDocument } from '../documents/repository.js';
import { findFile } from '../files/repository.js';
import { getStoragePath } from '../files/storage.js';

const ROW_NUMBER_DIGIT_COUNT = 4;
/** At 4 bytes a character, a file name stays under the 255 bytes that file systems allow. */
const MAX_LABEL_LENGTH = 55;

/** Each is a sheet of the workbook, and a directory of the same name for its rows' files. */
const SHEET_DEFINITIONS = [
  {
    names: { pl: 'Wydatki', en: 'Expenses' },
    columns: CLAIM_LINE_COLUMNS,
    readRows: readClaimLines,
    getLabel: line => `${line.date} ${line.claimantName}`,
    listFileKeys: (_database, line) => (line.receiptKey ? [line.receiptKey] : []),
  },
  {
    names: { pl: 'Faktury', en: 'Invoices' },
    columns: INVOICE_COLUMNS,
    readRows: (context, period) => readDocuments(context, { ...period, onlyType: 'invoice' }),
    getLabel: invoice => `${invoice.registerNo} ${invoice.counterpartyName ?? invoice.title}`,
    listFileKeys: (database, { id }) =>
      listAttachments(findDocument(database, id)).map(({ versions }) => versions[0].fileKey),
  },
];

/** Replaces what Windows, macOS or Linux forbids in a file name, and invisible characters. */
function toSafeLabel(label) {
  const safeLabel = label.normalize().replace(/[\\/:*?"<>|\p{C}]/gu, '-');
  return [...safeLabel]
    .slice(0, MAX_LABEL_LENGTH)
    .join('')
    .replace(/[.\s]+$/, '');
}

/** The row number and the file's index within its row make the name unique. */
function buildFileName({ rowNumber, label, fileIndex, originalName }) {
  const prefix = String(rowNumber).padStart(ROW_NUMBER_DIGIT_COUNT, '0');
  const suffix = fileIndex === 0 ? '' : ` (${fileIndex + 1})`;
  const [extension = ''] = /\.[a-z\d]{1,10}$/i.exec(originalName) ?? [];
  return `${prefix} ${toSafeLabel(label)}${suffix}${extension.toLowerCase()}`;
}

/** The package's sheets. Reading a row adds its files to `fileEntries`, so the two always agree. */
export function createMonthEndContent(context, { period, language, dataDirectory }) {
  const { database } = context;
  const fileEntries = [];

  async function* readRowsWithFiles({ names, readRows, getLabel, listFileKeys }) {
    let rowNumber = 0;
    for await (const row of readRows(context, period)) {
      rowNumber += 1;
      const entries = listFileKeys(database, row).map((fileKey, fileIndex) => {
        const { fileName: originalName, storageName } = findFile(database, fileKey);
        const fileName = buildFileName({
          rowNumber,
          label: getLabel(row),
          fileIndex,
          originalName,
        });
        return {
          name: `${names[language]}/${fileName}`,
          createStream: () => createReadStream(getStoragePath(dataDirectory, storageName)),
        };
      });
      fileEntries.push(...entries);
      yield { ...row, rowNumber, fileNames: entries.map(entry => entry.name).join('\n') };
    }
  }

  const sheets = SHEET_DEFINITIONS.map(definition => ({
    name: definition.names[language],
    columns: definition.columns,
    rows: readRowsWithFiles(definition),
  }));
  return { sheets, fileEntries };
}
