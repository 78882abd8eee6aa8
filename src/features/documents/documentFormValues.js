import { listAttachments } from '@parafa/domain/attachments';
import {
  buildDocument,
  DOCUMENT_FIELDS,
  FINANCIAL_FIELDS,
  hasFinancialFields,
} from '@parafa/domain/documents';
import { normalizeAmountInput } from '@parafa/domain/money';
import { pickFields } from '@parafa/domain/records';
import { isBlank } from '@parafa/domain/validation';

const FILE_FIELDS = ['fileKey', 'fileName', 'mimeType', 'sizeBytes'];
const NO_FINANCIAL_VALUES = Object.fromEntries(FINANCIAL_FIELDS.map(field => [field, null]));

export function getDefaultValues({ type = 'incoming', counterpartyId = null, today, currency }) {
  return {
    attachments: [],
    title: '',
    type,
    counterpartyId,
    addresseeId: null,
    docDate: today,
    description: '',
    externalNumber: '',
    amountGross: '',
    currency,
    dueDate: null,
    templateId: null,
  };
}

/** `currency` is the default for a document that has none. */
export function toFormValues(document, { currency, formatAmountInput }) {
  return {
    ...pickFields(document, DOCUMENT_FIELDS),
    attachments: listAttachments(document).map(({ versions }) =>
      pickFields(versions[0], FILE_FIELDS),
    ),
    externalNumber: document.externalNumber ?? '',
    amountGross: document.amountGross === null ? '' : formatAmountInput(document.amountGross),
    currency: document.currency ?? currency,
    templateId: null,
  };
}

function toDocumentInput(values) {
  const input = pickFields(values, DOCUMENT_FIELDS);
  if (!hasFinancialFields(values.type)) return { ...input, ...NO_FINANCIAL_VALUES };
  if (isBlank(values.amountGross)) return { ...input, amountGross: null, currency: null };
  return { ...input, amountGross: normalizeAmountInput(values.amountGross) };
}

/** The document that the form describes, as a draft. */
export function toDraftDocument(values, id) {
  return buildDocument({ ...toDocumentInput(values), id }, {});
}

/** Those of the form's initial values that the app chose, not a person. */
export function getPresetValues(initialValues, record) {
  if (!record) return pickFields(initialValues, ['type', 'docDate', 'currency']);
  return record.currency === null ? pickFields(initialValues, ['currency']) : {};
}
