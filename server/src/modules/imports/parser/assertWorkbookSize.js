import { MAX_IMPORT_UNPACKED_SIZE_BYTES } from '@parafa/domain/limits';
import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';

import { createRowLimitError, ImportFileError } from './ImportFileError.js';
import { MAX_SHEET_ROW_COUNT } from './sheetRows.js';

const MAX_ENTRY_COUNT = 2000;
const MAX_MERGED_CELL_COUNT = 1_000_000;
const MERGED_RANGE_PATTERN = /<mergeCell ref="([A-Z]+)(\d+):([A-Z]+)(\d+)"/g;

function createUnpackedSizeError(detail) {
  return new ImportFileError('unpacked_file_too_large', detail);
}

/** Rows that hold only formatting do not count. */
function countFilledRows(sheetXml) {
  return sheetXml.split('</row>').filter(rowXml => /<\/(v|is)>/.test(rowXml)).length;
}

function toColumnNumber(letters) {
  return [...letters].reduce(
    (number, letter) => 26 * number + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

/** exceljs creates an object for every cell of a merged range. */
function countMergedCells(sheetXml) {
  let cellCount = 0;
  for (const [, left, top, right, bottom] of sheetXml.matchAll(MERGED_RANGE_PATTERN)) {
    const columnCount = Math.abs(toColumnNumber(right) - toColumnNumber(left)) + 1;
    cellCount += columnCount * (Math.abs(bottom - top) + 1);
  }
  return cellCount;
}

function assertSheetSize(sheetXml) {
  if (countFilledRows(sheetXml) > MAX_SHEET_ROW_COUNT) throw createRowLimitError();
  if (countMergedCells(sheetXml) > MAX_MERGED_CELL_COUNT) {
    throw createUnpackedSizeError(`a sheet has more than ${MAX_MERGED_CELL_COUNT} merged cells`);
  }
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
    if (entry.fileName.startsWith('xl/worksheets/')) assertSheetSize(content.toString('latin1'));
  }
}
