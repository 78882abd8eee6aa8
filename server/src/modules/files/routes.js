import { Router } from 'express';
import { open } from 'node:fs/promises';

import { receiveUpload } from './receiveUpload.js';
import { getReadableFile, storeFile } from './service.js';
import { getStoragePath } from './storage.js';
import { sendStream } from '../../http/sendStream.js';

async function sendAttachment(response, file, storagePath) {
  const handle = await open(storagePath);
  response.attachment(file.fileName).set('Content-Length', file.sizeBytes);
  // `response.set` would add a charset, and the file's encoding is unknown.
  response.setHeader('Content-Type', file.mimeType);
  await sendStream(response, handle.createReadStream());
}

export function createFileRoutes({ dataDirectory }) {
  const fileRoutes = Router();

  fileRoutes.post('/files', async (request, response) => {
    const file = await receiveUpload({ request, response, dataDirectory }, upload =>
      storeFile(request.context, dataDirectory, upload),
    );
    response.status(201).json(file);
  });

  fileRoutes.get('/files/:key', async ({ context, params }, response) => {
    const file = getReadableFile(context, params.key);
    await sendAttachment(response, file, getStoragePath(dataDirectory, file.storageName));
  });

  return fileRoutes;
}
