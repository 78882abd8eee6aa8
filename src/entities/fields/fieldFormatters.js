import { describeSteps } from '../templates/describeSteps';

/**
 * @typedef {object} FormatContext
 * @property {import('i18next').TFunction} t
 * @property {ReturnType<typeof import('../../i18n/createFormatters').createFormatters>} formatters
 * @property {string} [baseCurrency] The organisation's, for a total that the server computed.
 * @property {(entity: string, id: string) => object | undefined} findRecord
 */

const formatText = text => text;
const formatAmount = (amount, { formatters }) => formatters.formatAmount(amount);
const formatBaseMoney = (amount, { formatters, baseCurrency }) =>
  formatters.formatMoney(amount, baseCurrency);
const formatFactor = (factor, { formatters }) => formatters.formatFactor(factor);
const formatDate = (date, { formatters }) => formatters.formatDate(date);
const formatDateTime = (timestamp, { formatters }) => formatters.formatDateTime(timestamp);
const formatBoolean = (value, { t }) => t(value ? 'fields.value.yes' : 'fields.value.no');

function formatUser(id, { t, findRecord }) {
  return findRecord('user', id)?.displayName ?? t('users.unknown');
}

function formatUsers(ids, context) {
  return ids.map(id => formatUser(id, context)).join(', ');
}

function formatVehicle(rateId, { t, findRecord }) {
  return findRecord('mileage_rate', rateId)?.vehicle ?? t('fields.value.unavailable');
}

function createNameFormatter(entity) {
  return (id, { t, findRecord }) => findRecord(entity, id)?.name ?? t('fields.value.unavailable');
}

function createEnumFormatter(keyPrefix) {
  return (value, { t }) => t([`${keyPrefix}.${value}`, 'fields.value.unavailable']);
}

/**
 * By entity, the fields that can be put into words, each as `(value, FormatContext) => string`.
 * A field's label is `fields.label.<name>`. One that is not listed is never shown, so that no id
 * or enum value reaches the screen.
 */
export const FIELD_FORMATTERS = {
  activity: {
    type: createEnumFormatter('crm.activity.type'),
    companyId: createNameFormatter('company'),
    contactId: createNameFormatter('contact'),
    body: formatText,
    at: formatDateTime,
  },
  booking: {
    resourceId: createNameFormatter('resource'),
    start: formatDateTime,
    end: formatDateTime,
    purpose: formatText,
  },
  comment: { body: formatText },
  company: {
    name: formatText,
    taxId: formatText,
    phone: formatText,
    address: formatText,
    ownerId: formatUser,
  },
  contact: {
    name: formatText,
    companyId: createNameFormatter('company'),
    role: formatText,
    phone: formatText,
    email: formatText,
  },
  document: {
    title: formatText,
    type: createEnumFormatter('documents.type'),
    counterpartyId: createNameFormatter('company'),
    addresseeId: formatUser,
    docDate: formatDate,
    description: formatText,
    externalNumber: formatText,
    amountGross: formatAmount,
    currency: formatText,
    dueDate: formatDate,
    isSharedWithCompany: formatBoolean,
    sharedWithUserIds: formatUsers,
    fileName: formatText,
    versionNo: String,
    registerNo: formatText,
    status: createEnumFormatter('documents.status'),
    ownerId: formatUser,
  },
  event: {
    title: formatText,
    resourceId: createNameFormatter('resource'),
    start: formatDateTime,
    end: formatDateTime,
    attendeeIds: formatUsers,
  },
  expense_category: { name: formatText },
  expense_claim: {
    title: formatText,
    date: formatDate,
    categoryId: createNameFormatter('expense_category'),
    description: formatText,
    amountGross: formatAmount,
    currency: formatText,
    exchangeRate: formatFactor,
    vatAmount: formatAmount,
    paymentMethod: createEnumFormatter('expenses.paymentMethod'),
    receiptKey: (_fileKey, { t }) => t('fields.value.attached'),
    route: formatText,
    distanceKm: formatFactor,
    mileageRateId: formatVehicle,
    totalGross: formatBaseMoney,
    status: createEnumFormatter('expenses.status'),
    approverId: formatUser,
    absentUserId: formatUser,
    reason: formatText,
  },
  file: { fileName: formatText },
  mileage_rate: { vehicle: formatText, ratePerKm: formatFactor, validFrom: formatDate },
  opportunity: {
    title: formatText,
    companyId: createNameFormatter('company'),
    value: formatAmount,
    currency: formatText,
    stage: createEnumFormatter('crm.stage'),
    expectedClose: formatDate,
    approvalStatus: createEnumFormatter('crm.approval'),
    ownerId: formatUser,
  },
  process: {
    templateId: createNameFormatter('template'),
    title: formatText,
    description: formatText,
    assigneeId: formatUser,
    absentUserId: formatUser,
    ownerId: formatUser,
    comment: formatText,
    reason: formatText,
  },
  resource: { name: formatText, kind: createEnumFormatter('resources.kind'), capacity: formatText },
  task: {
    title: formatText,
    description: formatText,
    assigneeId: formatUser,
    dueAt: formatDate,
    priority: createEnumFormatter('tasks.priority'),
    relatedType: createEnumFormatter('tasks.relatedType'),
  },
  product: {
    name: formatText,
    code: formatText,
    kind: createEnumFormatter('products.kind'),
    unit: formatText,
    netPrice: formatAmount,
    vatRate: formatAmount,
    active: formatBoolean,
  },
  template: {
    name: formatText,
    category: createEnumFormatter('templates.category'),
    active: formatBoolean,
    steps: describeSteps,
  },
  user: { substituteId: formatUser, startDate: formatDate, endDate: formatDate },
};
