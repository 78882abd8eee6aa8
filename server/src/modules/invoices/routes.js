import { getInvoiceKey } from '@parafa/domain/invoiceDuplicates';
import { MAX_INVOICE_SIZE_BYTES } from '@parafa/domain/limits';
import { Router } from 'express';

import { createInvoiceParser } from './createInvoiceParser.js';
import { findDuplicateRegisterNo } from './repository.js';
import { countUnpaidInvoices } from '../documents/repository.js';
import { receiveUpload } from '../files/receiveUpload.js';

export function createInvoiceRoutes({ dataDirectory }) {
  const invoiceRoutes = Router();
  const parseInvoice = createInvoiceParser();

  invoiceRoutes.post('/invoices/parse', async (request, response) => {
    const invoice = await receiveUpload(
      { request, response, dataDirectory, maxSizeBytes: MAX_INVOICE_SIZE_BYTES },
      upload => parseInvoice(upload.temporaryPath),
    );
    response.json(invoice);
  });

  invoiceRoutes.get('/invoices/duplicate', ({ context, query }, response) => {
    const { counterpartyId, externalNumber, documentId } = query;
    const registerNo = findDuplicateRegisterNo(context.database, {
      orgId: context.orgId,
      invoiceKey: getInvoiceKey({ type: 'invoice', counterpartyId, externalNumber }),
      documentId,
    });
    response.json({ registerNo: registerNo ?? null });
  });

  invoiceRoutes.get('/invoices/unpaid-counts', ({ context, query }, response) => {
    response.json(countUnpaidInvoices(context.database, context.user, query.today));
  });

  return invoiceRoutes;
}
