import { randomUUID } from 'node:crypto';

import { getCompany } from './companies.mjs';
import { DOCUMENTS } from './documentRows.mjs';
import { createDocumentPdf } from './files/createDocumentPdf.mjs';
import { createFinishSamplesImage } from './files/createFinishSamplesImage.mjs';
import { createInvoiceXml } from './files/createInvoiceXml.mjs';
import { createPriceListCsv } from './files/createPriceListCsv.mjs';
import { uploadFile } from './support/uploadFile.mjs';
import { recordPayment } from '../../../server/src/modules/documents/paymentService.js';
import {
  archiveDocument,
  createDocument,
  registerDocument,
  shareDocument,
} from '../../../server/src/modules/documents/service.js';
import { addVersion } from '../../../server/src/modules/documents/versionService.js';
import { requireServerPackage } from '../requireServerPackage.mjs';

const { format, subMonths } = requireServerPackage('date-fns');

const PAYMENT_TERM_DAYS = 14;

const SECOND_VERSION_NOTES = {
  oakBoards: 'Reissued with the corrected bank account.',
  hotelContract: 'Revised: the second delivery moves by two weeks.',
  timberSupply: 'Revised: prices are fixed for twelve months.',
};
const EXTRA_FILES = { finishes: createFinishSamplesImage, priceList: createPriceListCsv };
const XML_INVOICES = ['lacquer'];
const SHARED_WITH_COMPANY = ['stocktaking', 'priceList', 'finishes', 'safety', 'travelPolicy'];
const SHARED_WITH_PEOPLE = { hotelOffer: ['employee', 'designer'], timberSupply: ['colleague'] };
const ARCHIVED = ['powerCut', 'termination', 'invitation', 'power0', 'telecom0'];
const ARCHIVE_AFTER_DAYS = 30;
/** Invoices up to this age are unpaid, so that some are overdue. */
const MAX_UNPAID_AGE_DAYS = 25;

function buildInput({ timeline, users, getId }, row, index) {
  const date = timeline.getDate(row.daysAgo);
  return {
    id: getId('document', row.key),
    type: row.type,
    title: row.isMonthly ? `${row.title}, ${format(subMonths(date, 1), 'MMMM')}` : row.title,
    description: row.description,
    docDate: timeline.formatDay(row.daysAgo),
    counterpartyId: row.company && getId('company', row.company),
    addresseeId: users[row.addressee]?.id,
    ...(row.amountGross && { amountGross: row.amountGross, currency: row.currency ?? 'PLN' }),
    ...(row.type === 'invoice' && {
      externalNumber: `FV ${12 + index * 3}/${format(date, 'MM/yy')}`,
      dueDate: timeline.formatDay(row.daysAgo - PAYMENT_TERM_DAYS),
    }),
  };
}

function planAttachments(demo, row, input, time) {
  const { timeline, users, dataDirectory, getId } = demo;
  const content = {
    ...input,
    company: row.company && getCompany(row.company),
    authorName: users[row.owner].displayName,
  };

  function planVersion(attachmentId, createFile) {
    timeline.addAction({
      daysAgo: row.daysAgo,
      time,
      by: row.owner,
      prepareInput: async context => uploadFile(context, dataDirectory, await createFile()),
      runAction: (context, fileKey) =>
        addVersion(context, { id: randomUUID(), documentId: input.id, attachmentId, fileKey }),
    });
  }

  const mainAttachmentId = getId('attachment', row.key);
  const note = SECOND_VERSION_NOTES[row.key];
  const createMainFile = XML_INVOICES.includes(row.key) ? createInvoiceXml : createDocumentPdf;
  if (!row.hasNoFile) planVersion(mainAttachmentId, () => createMainFile(content));
  if (note) planVersion(mainAttachmentId, () => createDocumentPdf({ ...content, note }));
  if (EXTRA_FILES[row.key]) planVersion(randomUUID(), EXTRA_FILES[row.key]);
}

/** Every document is registered before 09:00, so other seed files can use it from then on. */
function planDocument(demo, row, index) {
  const { key, daysAgo, owner } = row;
  const input = buildInput(demo, row, index);
  const time = `08:${String((index * 17) % 60).padStart(2, '0')}`;
  const addAction = action => demo.timeline.addAction({ daysAgo, time, by: owner, ...action });

  addAction({ runAction: context => createDocument(context, input) });
  planAttachments(demo, row, input, time);
  if (!row.isDraft) addAction({ runAction: context => registerDocument(context, input.id, {}) });

  const sharing = {
    isSharedWithCompany: SHARED_WITH_COMPANY.includes(key),
    sharedWithUserIds: (SHARED_WITH_PEOPLE[key] ?? []).map(person => demo.users[person].id),
  };
  if (sharing.isSharedWithCompany || sharing.sharedWithUserIds.length > 0) {
    addAction({ runAction: context => shareDocument(context, input.id, sharing) });
  }
  if (row.type === 'invoice' && !row.isDraft && daysAgo > MAX_UNPAID_AGE_DAYS) {
    addAction({
      daysAgo: daysAgo - PAYMENT_TERM_DAYS,
      by: 'accountant',
      runAction: context => recordPayment(context, input.id, {}),
    });
  }
  if (ARCHIVED.includes(key)) {
    addAction({
      daysAgo: daysAgo - ARCHIVE_AFTER_DAYS,
      runAction: context => archiveDocument(context, input.id, {}),
    });
  }
}

export function planDocuments(demo) {
  DOCUMENTS.forEach((row, index) => planDocument(demo, row, index));
}
