import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { IMPORTERS } from './importers/index.js';
import { unpackRows } from './rowChunks.js';

/** Other requests wait for at most one batch and its commit. */
const BATCH_DURATION_MS = 15;
const MAX_PREVIEW_ACCEPTED_ROW_COUNT = 50;
const MAX_PREVIEW_SKIPPED_ROW_COUNT = 500;

function checkDuplicate(context, record, { importer, acceptedRecords }) {
  const { lookupKeys } = importer.getDuplicateKeys(record);
  if (lookupKeys.some(key => acceptedRecords.has(key))) return 'duplicate_in_file';
  return importer.isStored(context, record, acceptedRecords) ? 'duplicate' : null;
}

/**
 * Returns why the row is skipped, or no errors.
 *
 * @param {import('./parser/createRowConverter.js').ImportRow} importRow
 */
function importRecord(context, importRow, { importer, acceptedRecords, isDryRun }) {
  const unreadFields = importRow.errors.map(error => error.field);
  if (unreadFields.includes(null)) return importRow.errors;

  const input = { ...importRow.input, id: randomUUID() };
  const { record, errors: ruleErrors } = importer.prepareRecord(context, input, acceptedRecords);
  const errors = [
    ...importRow.errors,
    ...ruleErrors.filter(error => !unreadFields.includes(error.field)),
  ];
  if (errors.length > 0) return errors;

  const code = checkDuplicate(context, record, { importer, acceptedRecords });
  if (code) return [{ field: null, code }];

  if (!isDryRun) importer.createRecord(context, record);
  const keptRecord = importer.hasRowReferences ? record : null;
  for (const key of importer.getDuplicateKeys(record).keys) acceptedRecords.set(key, keptRecord);
  return [];
}

function addToReport(report, { row, values }, errors) {
  const isSkipped = errors.length > 0;
  report[isSkipped ? 'skippedCount' : 'createdCount'] += 1;
  report.errors.push(...errors.map(error => ({ row, ...error })));
  const isPreviewed = isSkipped
    ? report.skippedCount <= MAX_PREVIEW_SKIPPED_ROW_COUNT
    : report.createdCount <= MAX_PREVIEW_ACCEPTED_ROW_COUNT;
  if (isPreviewed) report.previewRows.push({ row, values, errors });
}

/**
 * Imports the rows in short transactions, between which other requests run. An interrupted import
 * keeps its finished batches, and a repeat skips them as duplicates.
 *
 * @param {object} options
 * @param {string} options.kind
 * @param {boolean} options.isDryRun
 * @param {() => void} options.authorizeBatch Throws once the user may no longer import.
 * @param {(progress: object) => void} options.onProgress
 */
export async function importRows(context, { rowChunks, rowCount }, options) {
  const { kind, isDryRun, authorizeBatch, onProgress } = options;
  const state = { importer: IMPORTERS[kind], acceptedRecords: new Map(), isDryRun };
  const report = { previewRows: [], createdCount: 0, skippedCount: 0, errors: [] };
  const rows = unpackRows(rowChunks);
  const countProcessedRows = () => report.createdCount + report.skippedCount;

  function importBatch() {
    const deadline = performance.now() + BATCH_DURATION_MS;
    do {
      const importRow = rows.next().value;
      addToReport(report, importRow, importRecord(context, importRow, state));
    } while (countProcessedRows() < rowCount && performance.now() < deadline);
  }

  while (countProcessedRows() < rowCount) {
    authorizeBatch();
    context.database.runTransaction(importBatch);
    onProgress({ processedCount: countProcessedRows(), rowCount });
    await setImmediate();
  }

  const compareRows = (first, second) => first.row - second.row;
  report.previewRows.sort(compareRows);
  report.errors.sort(compareRows);
  return report;
}
