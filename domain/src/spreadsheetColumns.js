/**
 * A column that an export writes and an import reads.
 *
 * @typedef {object} SpreadsheetColumn
 * @property {string} field
 * @property {'text' | 'multiline' | 'code' | 'taxId' | 'phone' | 'email' | 'amount' | 'percentage' | 'choice'} type
 *   A `percentage` is in percent: 23 means 23%. One below 1 needs its `%` sign or a percent format.
 * @property {{ pl: string, en: string }} headings What an export writes.
 * @property {string[]} aliases Further headings that an import matches, the best match first.
 * @property {boolean} [isRequired]
 * @property {string} [appendsTo] The field that an import adds this column's text to. An export omits the column.
 * @property {{ value: unknown, labels: { pl: string, en: string }, aliases: string[] }[]} [choices]
 */

export function defineColumn(field, type, [pl, en, ...aliases], options) {
  return { field, type, headings: { pl, en }, aliases, ...options };
}

export function defineChoice(value, [pl, en, ...aliases]) {
  return { value, labels: { pl, en }, aliases };
}

const REQUIRED = { isRequired: true };
const TAX_ID_ALIASES = ['Numer NIP', 'Nr NIP', 'VAT ID', 'VAT number', 'Tax number'];
const COMPANY_ALIASES = [
  'Nazwa firmy',
  'Company name',
  'Nazwa kontrahenta',
  'Kontrahent',
  'Klient',
  'Customer',
];
const PERSON_HEADINGS = [
  'Imię i nazwisko',
  'Full name',
  'Nazwisko i imię',
  'Imię',
  'First name',
  'Given name',
  'Name',
  'Display name',
  'Nazwa',
  'Osoba',
];
const SURNAME_HEADINGS = ['Nazwisko', 'Surname', 'Last name', 'Family name'];
const EMAIL_HEADINGS = ['E-mail', 'E-mail', 'Adres e-mail', 'Email address', 'Mail'];

const PHONE_COLUMN = defineColumn('phone', 'phone', [
  'Telefon',
  'Phone',
  'Numer telefonu',
  'Nr telefonu',
  'Tel',
  'Phone number',
  'Telephone',
  'Komórka',
  'Mobile',
]);

const ACTIVE_COLUMN = defineColumn(
  'active',
  'choice',
  ['W użyciu', 'Active', 'Aktywny', 'Aktywna'],
  {
    choices: [
      defineChoice(true, ['Tak', 'Yes', 'True', 'Prawda', 'T', 'Y', '1']),
      defineChoice(false, ['Nie', 'No', 'False', 'Fałsz', 'N', '0']),
    ],
  },
);

const PRODUCT_KIND_CHOICES = [
  defineChoice('product', ['Produkt', 'Product', 'Towar', 'Goods']),
  defineChoice('service', ['Usługa', 'Service']),
];

const ROLE_CHOICES = [
  defineChoice('employee', ['Pracownik', 'Employee']),
  defineChoice('approver', ['Akceptujący', 'Approver']),
  defineChoice('admin', ['Administrator', 'Administrator', 'Admin']),
];

/** @type {Record<'companies' | 'contacts' | 'products' | 'users', SpreadsheetColumn[]>} */
export const SPREADSHEET_COLUMNS = {
  companies: [
    defineColumn(
      'name',
      'text',
      ['Nazwa', 'Name', 'Firma', 'Company', ...COMPANY_ALIASES],
      REQUIRED,
    ),
    defineColumn('taxId', 'taxId', ['NIP', 'Tax ID', ...TAX_ID_ALIASES]),
    PHONE_COLUMN,
    defineColumn('address', 'multiline', ['Adres', 'Address', 'Adres firmy', 'Siedziba']),
    ACTIVE_COLUMN,
  ],
  // A contact needs one of its two company columns.
  contacts: [
    defineColumn(
      'name',
      'text',
      [...PERSON_HEADINGS, 'Osoba kontaktowa', 'Kontakt', 'Contact'],
      REQUIRED,
    ),
    defineColumn('surname', 'text', SURNAME_HEADINGS, { appendsTo: 'name' }),
    defineColumn('companyName', 'text', ['Firma', 'Company', ...COMPANY_ALIASES]),
    defineColumn('companyTaxId', 'taxId', [
      'NIP firmy',
      'Company tax ID',
      'NIP',
      'Tax ID',
      ...TAX_ID_ALIASES,
    ]),
    defineColumn('role', 'text', [
      'Stanowisko',
      'Job title',
      'Rola',
      'Role',
      'Funkcja',
      'Position',
    ]),
    PHONE_COLUMN,
    defineColumn('email', 'email', EMAIL_HEADINGS),
  ],
  products: [
    defineColumn(
      'code',
      'code',
      ['Kod', 'Code', 'Kod produktu', 'Kod towaru', 'Product code', 'Symbol', 'Indeks', 'SKU'],
      REQUIRED,
    ),
    defineColumn(
      'name',
      'text',
      ['Nazwa', 'Name', 'Nazwa produktu', 'Nazwa towaru', 'Product name'],
      REQUIRED,
    ),
    defineColumn('kind', 'choice', ['Rodzaj', 'Type', 'Typ', 'Kind'], {
      choices: PRODUCT_KIND_CHOICES,
    }),
    defineColumn(
      'unit',
      'text',
      ['Jednostka', 'Unit', 'Jednostka miary', 'J.m.', 'Unit of measure'],
      REQUIRED,
    ),
    defineColumn(
      'netPrice',
      'amount',
      ['Cena netto', 'Net price', 'Cena sprzedaży netto', 'Netto', 'Price net', 'Net'],
      REQUIRED,
    ),
    defineColumn('vatRate', 'percentage', ['Stawka VAT', 'VAT rate', 'VAT', 'Tax rate'], REQUIRED),
    ACTIVE_COLUMN,
  ],
  users: [
    defineColumn('displayName', 'text', PERSON_HEADINGS, REQUIRED),
    defineColumn('surname', 'text', SURNAME_HEADINGS, { appendsTo: 'displayName' }),
    defineColumn('email', 'email', EMAIL_HEADINGS, REQUIRED),
    defineColumn('role', 'choice', ['Rola', 'Role', 'Uprawnienia'], { choices: ROLE_CHOICES }),
    defineColumn('managerEmail', 'email', [
      'E-mail przełożonego',
      'Manager’s e-mail',
      'Manager email',
      'Przełożony',
      'Manager',
    ]),
  ],
};

/**
 * Keeps a spreadsheet from running a CSV cell as a formula. Text that already starts with an
 * apostrophe and a formula character gets another, so that `unescapeFormula` restores it exactly.
 */
export function escapeFormula(text) {
  return /^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return /^'+[=+\-@\t\r]/.test(text) ? text.slice(1) : text;
}
