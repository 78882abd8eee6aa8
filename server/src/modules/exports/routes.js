import { Router } from 'express';

import { isExportEmpty, planExport } from './service.js';
import { sendStream } from '../../http/sendStream.js';

export function createExportRoutes({ dataDirectory }) {
  const exportRoutes = Router();

  exportRoutes.get('/exports/:kind', async ({ context, params, query }, response) => {
    const plan = planExport(context, { ...query, kind: params.kind }, dataDirectory);
    response.attachment(plan.fileName).type(plan.mimeType);
    await sendStream(response, plan.createStream());
  });

  exportRoutes.get('/exports/:kind/summary', async ({ context, params, query }, response) => {
    const plan = planExport(context, { ...query, kind: params.kind }, dataDirectory);
    const { fileName, mimeType } = plan;
    response.json({ fileName, mimeType, isEmpty: await isExportEmpty(plan) });
  });

  return exportRoutes;
}
