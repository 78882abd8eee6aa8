import { MAX_IMPORT_UNPACKED_SIZE_BYTES } from '@parafa/domain/limits';
import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';

import { createRowLimitError, ImportFileError } from './ImportFileError.js';
import { MAX_SHEET_ROW_COUNT } from './sheetRows.js';

const MAX_ENTRY_COUNT = 2000;

function createUnpackedSizeError(detail) {
  return new ImportFileError('unpacked_file_too_large', detail);
}

/** Rows that hold only formatting do not count. */
function countFilledRows(sheetXml) {
  return sheetXml.split('</row>').filter(rowXml => /<\/(v|is)>/.test(rowXml)).length;
}

/**
 * Rejects a workbook past the limits before exceljs builds it in memory. Every entry is inflated,
 * because yauzl then fails on one that is larger than it declares.
 */
export async function assertWorkbookSize(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw createUnpackedSizeError(`file has more than ${MAX_ENTRY_COUNT} ZIP entries`);
  }

  let unpackedSizeBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedSizeBytes += entry.uncompressedSize;
    if (unpackedSizeBytes > MAX_IMPORT_UNPACKED_SIZE_BYTES) {
      throw createUnpackedSizeError(
        `unpacked file exceeds ${MAX_IMPORT_UNPACKED_SIZE_BYTES} bytes`,
      );
    }
    const content = await buffer(await archive.openReadStreamPromise(entry));
    const isSheet = entry.fileName.startsWith('xl/worksheets/');
    if (isSheet && countFilledRows(content.toString('latin1')) > MAX_SHEET_ROW_COUNT) {
      throw createRowLimitError();
    }
  }
}
