import { Router } from 'express';

import { recordPayment, revertPayment } from './paymentService.js';
import { listDocuments } from './repository.js';
import {
  archiveDocument,
  createDocument,
  deleteDocument,
  registerDocument,
  shareDocument,
  unarchiveDocument,
  updateDocument,
} from './service.js';
import { addVersion, getReadableVersion, removeAttachment } from './versionService.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
} from '../../http/handlers.js';
import { respondToWrite } from '../../http/respondToWrite.js';
import { getReadableRecord } from '../../records/readableRecords.js';

export const documentRoutes = Router();

documentRoutes.get('/documents', handleList(listDocuments));
documentRoutes.get('/documents/:id', handleRead('document'));
documentRoutes.post('/documents', handleCreate('document', createDocument));
documentRoutes.patch('/documents/:id', handleUpdate('document', updateDocument));
documentRoutes.delete('/documents/:id', handleDelete('document', deleteDocument));
documentRoutes.post('/documents/:id/register', handleUpdate('document', registerDocument));
documentRoutes.post('/documents/:id/archive', handleUpdate('document', archiveDocument));
documentRoutes.post('/documents/:id/unarchive', handleUpdate('document', unarchiveDocument));
documentRoutes.post('/documents/:id/mark-paid', handleUpdate('document', recordPayment));
documentRoutes.post('/documents/:id/mark-unpaid', handleUpdate('document', revertPayment));
documentRoutes.post('/documents/:id/share', handleUpdate('document', shareDocument));
documentRoutes.post('/documents/:id/remove-attachment', handleUpdate('document', removeAttachment));

documentRoutes.get('/versions', ({ context, query }, response) => {
  const { versions } = getReadableRecord(context, 'document', query.documentId);
  response.json({ items: versions, nextCursor: null });
});

documentRoutes.get('/versions/:id', ({ context, params }, response) => {
  response.json(getReadableVersion(context, params.id));
});

documentRoutes.post('/versions', (request, response) => {
  const { body } = request;
  return respondToWrite(
    request,
    response,
    { entity: 'document', id: body.documentId, status: 201 },
    context => addVersion(context, body),
  );
});
