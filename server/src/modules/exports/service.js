import { isPeriodRequired, validateExport } from '@parafa/domain/exports';
import { SPREADSHEET_COLUMNS } from '@parafa/domain/spreadsheetColumns';
import { hasFinanceAccess } from '@parafa/domain/users';

import { REGISTER_COLUMNS } from './columns.js';
import { createCsvStream } from './createCsvStream.js';
import { createWorkbookStream } from './createWorkbookStream.js';
import { createZipStream } from './createZipStream.js';
import { createMonthEndContent } from './monthEnd.js';
import { readCompanies, readContacts, readDocuments, readProducts } from './repository.js';
import { assertPermitted, assertValid } from '../../http/errors.js';
import { findOrganisation } from '../organisations/repository.js';

/**
 * @typedef {object} Sheet
 * @property {string} name
 * @property {import('./columns.js').ExportColumn[]} columns
 * @property {AsyncGenerator<object>} rows
 */

/** @typedef {{ language: 'pl' | 'en', timeZone: string }} Locale */

const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

const TITLES = {
  companies: { pl: 'Firmy', en: 'Companies' },
  contacts: { pl: 'Kontakty', en: 'Contacts' },
  documents: { pl: 'Rejestr dokumentów', en: 'Document register' },
  'month-end': { pl: 'Zamknięcie miesiąca', en: 'Month-end' },
  products: { pl: 'Produkty', en: 'Products' },
};

const SHEET_SOURCES = {
  companies: { columns: SPREADSHEET_COLUMNS.companies, readRows: readCompanies },
  contacts: { columns: SPREADSHEET_COLUMNS.contacts, readRows: readContacts },
  documents: { columns: REGISTER_COLUMNS, readRows: readDocuments },
  products: { columns: SPREADSHEET_COLUMNS.products, readRows: readProducts },
};

function getBaseName({ kind, from, to }, language) {
  const title = TITLES[kind][language];
  return isPeriodRequired(kind) ? `${title} ${from}_${to}` : title;
}

function planSpreadsheet(context, { kind, format, from, to }, locale) {
  const { columns, readRows } = SHEET_SOURCES[kind];
  const sheet = {
    name: TITLES[kind][locale.language],
    columns: columns.filter(column => !column.appendsTo),
    rows: readRows(context, { from, to }),
  };
  return {
    extension: format,
    sheets: [sheet],
    createStream: () =>
      format === 'csv' ? createCsvStream(sheet, locale) : createWorkbookStream([sheet], locale),
  };
}

function planMonthEnd(context, request, locale, dataDirectory) {
  assertPermitted(hasFinanceAccess(context.user), 'export kind=month-end without canManageFinance');
  const { from, to } = request;
  const { language } = locale;
  const { sheets, fileEntries } = createMonthEndContent(context, {
    period: { from, to },
    language,
    dataDirectory,
  });

  function* listEntries() {
    yield {
      name: `${getBaseName(request, language)}.xlsx`,
      createStream: () => createWorkbookStream(sheets, locale),
    };
    // Writing the workbook has filled `fileEntries` by now.
    yield* fileEntries;
  }

  return {
    extension: 'zip',
    sheets,
    createStream: () => createZipStream(listEntries(), new Date(context.now)),
  };
}

/** Checks the request and names its file. No row is read until `createStream` is called. */
export function planExport(context, request, dataDirectory) {
  assertValid(validateExport(request));
  const organisation = findOrganisation(context.database, context.orgId);
  const locale = {
    language: request.language ?? organisation.language,
    timeZone: organisation.timeZone,
  };
  const { extension, ...plan } =
    request.kind === 'month-end'
      ? planMonthEnd(context, request, locale, dataDirectory)
      : planSpreadsheet(context, request, locale);
  return {
    ...plan,
    fileName: `${getBaseName(request, locale.language)}.${extension}`,
    mimeType: MIME_TYPES[extension],
  };
}

export async function isExportEmpty({ sheets }) {
  for (const { rows } of sheets) {
    if (!(await rows.next()).done) return false;
  }
  return true;
}
