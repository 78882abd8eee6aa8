import { defineChoice, defineColumn } from '@parafa/domain/spreadsheetColumns';

/**
 * A shared spreadsheet column, or one of a type that only exports have. A `timestamp` is written as
 * its date in the organisation's time zone.
 *
 * @typedef {Pick<import('@parafa/domain/spreadsheetColumns').SpreadsheetColumn, 'field' | 'headings' | 'choices'>
 *   & { type: string }} ExportColumn
 */

const ROW_NUMBER = defineColumn('rowNumber', 'number', ['Lp.', 'No.']);
const REGISTER_NO = defineColumn('registerNo', 'code', ['Numer w rejestrze', 'Register number']);
const AMOUNT_GROSS = defineColumn('amountGross', 'amount', ['Kwota brutto', 'Gross amount']);
const CURRENCY = defineColumn('currency', 'code', ['Waluta', 'Currency']);
const DESCRIPTION = defineColumn('description', 'multiline', ['Opis', 'Description']);
const PAID_AT = defineColumn('paidAt', 'timestamp', ['Oznaczono zapłatę', 'Marked as paid']);
const FILE_NAMES = defineColumn('fileNames', 'multiline', ['Pliki', 'Files']);

const DOCUMENT_COLUMNS = [
  defineColumn('docDate', 'date', ['Data dokumentu', 'Document date']),
  defineColumn('title', 'text', ['Tytuł', 'Title']),
  defineColumn('counterpartyName', 'text', ['Kontrahent', 'Counterparty']),
  defineColumn('counterpartyTaxId', 'taxId', ['NIP', 'Tax ID']),
  defineColumn('externalNumber', 'code', ['Numer obcy', 'Their number']),
  AMOUNT_GROSS,
  CURRENCY,
  defineColumn('dueDate', 'date', ['Termin płatności', 'Pay by']),
  defineColumn('status', 'choice', ['Status', 'Status'], {
    choices: [
      defineChoice('registered', ['Zarejestrowany', 'Registered']),
      defineChoice('in_workflow', ['W obiegu', 'In workflow']),
      defineChoice('approved', ['Zatwierdzony', 'Approved']),
      defineChoice('rejected', ['Odrzucony', 'Rejected']),
    ],
  }),
  PAID_AT,
  defineColumn('isArchived', 'choice', ['W archiwum', 'Archived'], {
    choices: [defineChoice(true, ['Tak', 'Yes']), defineChoice(false, ['Nie', 'No'])],
  }),
  defineColumn('registeredAt', 'timestamp', ['Data rejestracji', 'Registered on']),
  defineColumn('ownerName', 'text', ['Właściciel', 'Owner']),
];

export const REGISTER_COLUMNS = [
  REGISTER_NO,
  defineColumn('type', 'choice', ['Rodzaj', 'Type'], {
    choices: [
      defineChoice('incoming', ['Przychodzący', 'Incoming']),
      defineChoice('outgoing', ['Wychodzący', 'Outgoing']),
      defineChoice('internal', ['Wewnętrzny', 'Internal']),
      defineChoice('contract', ['Umowa', 'Contract']),
      defineChoice('invoice', ['Faktura', 'Invoice']),
    ],
  }),
  ...DOCUMENT_COLUMNS,
  defineColumn('addresseeName', 'text', ['Dla', 'For']),
  DESCRIPTION,
];

export const INVOICE_COLUMNS = [ROW_NUMBER, REGISTER_NO, ...DOCUMENT_COLUMNS, FILE_NAMES];

export const CLAIM_LINE_COLUMNS = [
  ROW_NUMBER,
  defineColumn('date', 'date', ['Data', 'Date']),
  defineColumn('claimantName', 'text', ['Osoba', 'Claimant']),
  defineColumn('claimTitle', 'text', ['Rozliczenie', 'Claim']),
  defineColumn('categoryName', 'text', ['Kategoria', 'Category']),
  DESCRIPTION,
  defineColumn('route', 'text', ['Trasa', 'Route']),
  defineColumn('distanceKm', 'number', ['Dystans (km)', 'Distance (km)']),
  AMOUNT_GROSS,
  defineColumn('vatAmount', 'amount', ['Kwota VAT', 'VAT amount']),
  CURRENCY,
  defineColumn('exchangeRate', 'number', ['Kurs', 'Exchange rate']),
  defineColumn('convertedAmount', 'amount', ['Kwota po przeliczeniu', 'Converted amount']),
  defineColumn('claimCurrency', 'code', ['Waluta rozliczenia', 'Claim currency']),
  defineColumn('paymentMethod', 'choice', ['Sposób płatności', 'Payment method'], {
    choices: [
      defineChoice('private_card', ['Karta prywatna', 'Private card']),
      defineChoice('company_card', ['Karta firmowa', 'Company card']),
      defineChoice('cash', ['Gotówka', 'Cash']),
    ],
  }),
  defineColumn('status', 'choice', ['Status', 'Status'], {
    choices: [
      defineChoice('approved', ['Zatwierdzone', 'Approved']),
      defineChoice('paid', ['Wypłacone', 'Paid']),
    ],
  }),
  PAID_AT,
  FILE_NAMES,
];
