import { Router } from 'express';

import { createImportParser } from './parser/createImportParser.js';
import { IMPORT_OPTION_FIELDS, readImportOptions } from './readImportOptions.js';
import { importRows } from './service.js';
import { assertAdmin, requireAdmin } from '../../http/requireAdmin.js';
import { receiveUpload } from '../files/receiveUpload.js';
import { findOrganisation } from '../organisations/repository.js';

/** Emits once for each whole percent. */
function createProgressPublisher(changeEvents, userId, { kind, dryRun }) {
  let lastPercent = null;
  return function publishProgress({ processedCount, rowCount }) {
    const percent = Math.floor((100 * processedCount) / rowCount);
    if (percent === lastPercent) return;
    lastPercent = percent;
    changeEvents.emit('importProgress', userId, { kind, dryRun, processedCount, rowCount });
  };
}

export function createImportRoutes({ config: { dataDirectory }, changeEvents }) {
  const importRoutes = Router();
  const parseImportFile = createImportParser();

  async function importUpload(request, filePath) {
    const { context, body, publishChange } = request;
    const { kind } = request.params;
    const { isDryRun, ...options } = readImportOptions(kind, body);
    const { currency } = findOrganisation(context.database, context.orgId);
    const file = await parseImportFile({ filePath, kind, currency, ...options });
    const onProgress = createProgressPublisher(changeEvents, context.userId, {
      kind,
      dryRun: isDryRun,
    });
    const authorizeBatch = () => assertAdmin(request);
    try {
      return {
        ...file.layout,
        ...(await importRows(context, file, { kind, isDryRun, authorizeBatch, onProgress })),
      };
    } finally {
      // Once, so that phones do not pull after every batch.
      if (!isDryRun) publishChange();
    }
  }

  importRoutes.post('/imports/:kind', requireAdmin, async (request, response) => {
    const result = await receiveUpload(
      { request, response, dataDirectory, textFields: IMPORT_OPTION_FIELDS },
      upload => importUpload(request, upload.temporaryPath),
    );
    response.json(result);
  });

  return importRoutes;
}
