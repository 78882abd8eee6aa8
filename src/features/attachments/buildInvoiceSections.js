import { isAmount } from '@parafa/domain/money';

import { joinParts } from '../../components/joinParts';

const MAX_FRACTION_DIGITS = 8;

/** A Polish number starts with its two check digits, and an IBAN with a group of four. */
function formatAccountNumber(number) {
  const prefixLength = /^\d{26}$/.test(number) ? 2 : 4;
  const groups = number.slice(prefixLength).match(/.{1,4}/g) ?? [];
  return [number.slice(0, prefixLength), ...groups].join(' ');
}

function buildPartyRows(invoice, { t }) {
  const seller = {
    name: invoice.sellerName,
    taxId: invoice.sellerTaxId,
    address: invoice.sellerAddress,
  };
  const buyer = {
    name: invoice.buyerName,
    taxId: invoice.buyerTaxId,
    address: invoice.buyerAddress,
  };
  return [
    { ...seller, icon: 'storefront-outline', tone: 'accent', label: t('invoices.view.seller') },
    { ...buyer, icon: 'business-outline', tone: 'info', label: t('invoices.view.buyer') },
  ]
    .filter(party => party.name ?? party.taxId)
    .map(({ name, taxId, address, ...row }) => ({
      ...row,
      layout: 'icon',
      title: name,
      captions: [taxId && t('invoices.view.taxId', { taxId }), address].filter(Boolean),
    }));
}

/** A rate is a percentage or a statutory abbreviation, such as `zw` or `0 WDT`. */
function describeVatRate(t, vatRate) {
  return t('invoices.view.vatRate', { rate: vatRate.replace(/^\d+/, '$&%') });
}

function describeQuantity({ quantity, unit, unitPrice }, { formatNumber, formatAmount }) {
  const formatDecimal = decimal =>
    formatNumber(decimal, { maxFractionDigits: MAX_FRACTION_DIGITS });
  const count = quantity && [formatDecimal(quantity), unit].filter(Boolean).join(' ');
  const price =
    unitPrice && (isAmount(unitPrice) ? formatAmount(unitPrice) : formatDecimal(unitPrice));
  return [count, price].filter(Boolean).join(' × ');
}

function buildLineRows(lines, context) {
  const { t, formatAmount } = context;
  return lines.map(line => {
    const amount = line.amountNet ?? line.amountGross;
    const amountKey = line.amountNet ? 'invoices.view.lineNet' : 'invoices.view.lineGross';
    const captions = [
      describeQuantity(line, context),
      line.vatRate && describeVatRate(t, line.vatRate),
    ];
    return {
      layout: 'line',
      title: line.description ?? t('invoices.view.unnamedLine'),
      caption: joinParts(captions),
      amount: amount && t(amountKey, { amount: formatAmount(amount) }),
      badgeLabel: line.isBeforeCorrection && t('invoices.view.beforeCorrection'),
    };
  });
}

function buildTotalRows(invoice, { t, formatMoney }) {
  return [
    { layout: 'detail', field: 'orderAmountGross' },
    { layout: 'detail', field: 'amountNet' },
    { layout: 'detail', field: 'amountVat' },
    { layout: 'total', field: 'amountGross' },
    { layout: 'total', field: 'amountDue' },
  ]
    .filter(({ field }) => invoice[field] !== null)
    .map(({ layout, field }) => ({
      layout,
      label: t(`invoices.total.${field}`),
      value: formatMoney(invoice[field], invoice.currency),
    }));
}

function buildPaymentRows({ paymentMethod, bankAccounts }, { t }) {
  const methodRow = paymentMethod && {
    layout: 'detail',
    label: t('invoices.view.paymentMethod'),
    value: t(`invoices.paymentMethod.${paymentMethod}`),
  };
  const accountRows = bankAccounts.map(({ number, bankName, swift, isFactor }) => ({
    layout: 'icon',
    icon: 'card-outline',
    tone: 'success',
    label: t(isFactor ? 'invoices.view.factorAccount' : 'invoices.view.bankAccount'),
    title: formatAccountNumber(number),
    captions: [bankName, swift && t('invoices.view.swift', { swift })].filter(Boolean),
  }));
  return [methodRow, ...accountRows].filter(Boolean);
}

/**
 * The sections of a `GroupedList`.
 *
 * @param {import('../../api/schema').Invoice} invoice
 * @param {object} context `t` and the formatters.
 */
export function buildInvoiceSections(invoice, context) {
  const rowsBySection = {
    parties: buildPartyRows(invoice, context),
    lines: buildLineRows(invoice.lines, context),
    orderLines: buildLineRows(invoice.orderLines, context),
    totals: buildTotalRows(invoice, context),
    payment: buildPaymentRows(invoice, context),
  };
  return Object.entries(rowsBySection).map(([key, rows]) => ({
    key,
    title: context.t(`invoices.section.${key}`),
    items: rows.map((row, index) => ({ ...row, id: index })),
  }));
}
