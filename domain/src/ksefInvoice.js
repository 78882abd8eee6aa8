import { normalizeTaxId } from './companies.js';
import {
  createValueError,
  readAmount,
  readCurrency,
  readDate,
  readDecimal,
  readFlag,
  readRequired,
  readTotal,
} from './invoiceValues.js';
import { MAX_INVOICE_LINE_COUNT } from './limits.js';
import { getLocalName, listElements, readText, readXmlRoot, XmlFileError } from './xml.js';

const SCHEMA_VERSIONS = ['2', '3'];

const KINDS = {
  VAT: 'standard',
  UPR: 'simplified',
  ZAL: 'advance',
  ROZ: 'final',
  KOR: 'correction',
  KOR_ZAL: 'correction',
  KOR_ROZ: 'correction',
};

const PAYMENT_METHODS = {
  1: 'cash',
  2: 'card',
  3: 'voucher',
  4: 'cheque',
  5: 'credit',
  6: 'transfer',
  7: 'mobile',
};

/** One total for each VAT rate or exemption. */
const TAXED_RATES = ['1', '2', '3', '4', '5'];
const UNTAXED_RATES = ['6_1', '6_2', '6_3', '7', '8', '9', '10', '11'];
const NET_TOTAL_PATHS = [...TAXED_RATES, ...UNTAXED_RATES].map(rate => `P_13_${rate}`);
const VAT_TOTAL_PATHS = TAXED_RATES.map(rate => `P_14_${rate}`);

function joinTexts(element, paths, separator) {
  const texts = paths.map(path => readText(element, path)).filter(Boolean);
  return texts.join(separator) || null;
}

/** A foreign buyer has an EU VAT number or another identifier instead of a NIP. */
function readTaxId(root, partyPath) {
  const [nipPath, ...foreignPaths] = ['NIP', 'KodUE', 'NrVatUE', 'NrID'].map(
    name => `${partyPath}/DaneIdentyfikacyjne/${name}`,
  );
  return normalizeTaxId(readText(root, nipPath)) ?? joinTexts(root, foreignPaths, '');
}

function readAddress(root, partyPath) {
  return joinTexts(root, [`${partyPath}/Adres/AdresL1`, `${partyPath}/Adres/AdresL2`], ', ');
}

function readParties(root) {
  return {
    sellerTaxId: normalizeTaxId(readRequired(readText, root, 'Podmiot1/DaneIdentyfikacyjne/NIP')),
    sellerName: readRequired(readText, root, 'Podmiot1/DaneIdentyfikacyjne/Nazwa'),
    sellerAddress: readAddress(root, 'Podmiot1'),
    buyerTaxId: readTaxId(root, 'Podmiot2'),
    buyerName: readText(root, 'Podmiot2/DaneIdentyfikacyjne/Nazwa'),
    buyerAddress: readAddress(root, 'Podmiot2'),
  };
}

function readInvoiceLine(line) {
  return {
    description: readText(line, 'P_7'),
    quantity: readDecimal(line, 'P_8B'),
    unit: readText(line, 'P_8A'),
    unitPrice: readDecimal(line, 'P_9A') ?? readDecimal(line, 'P_9B'),
    amountNet: readAmount(line, 'P_11'),
    amountGross: readAmount(line, 'P_11A'),
    vatRate: readText(line, 'P_12'),
    isBeforeCorrection: readFlag(line, 'StanPrzed'),
  };
}

function readOrderLine(line) {
  return {
    description: readText(line, 'P_7Z'),
    quantity: readDecimal(line, 'P_8BZ'),
    unit: readText(line, 'P_8AZ'),
    unitPrice: readDecimal(line, 'P_9AZ'),
    amountNet: readAmount(line, 'P_11NettoZ'),
    amountGross: null,
    vatRate: readText(line, 'P_12Z'),
    isBeforeCorrection: readFlag(line, 'StanPrzedZ'),
  };
}

function listLines(body, path) {
  const lines = listElements(body, path);
  if (lines.length <= MAX_INVOICE_LINE_COUNT) return lines;
  throw createValueError(body, path, `occurs more than ${MAX_INVOICE_LINE_COUNT} times`);
}

function readBankAccounts(body, path, { isFactor }) {
  return listElements(body, path).map(account => ({
    number: readRequired(readText, account, 'NrRB').replace(/ /g, ''),
    bankName: readText(account, 'NazwaBanku'),
    swift: readText(account, 'SWIFT'),
    isFactor,
  }));
}

/** Of several instalments, the earliest gives the due date. */
function readPayment(body) {
  const dueDates = listElements(body, 'Platnosc/TerminPlatnosci').map(term =>
    readDate(term, 'Termin'),
  );
  return {
    dueDate: dueDates.filter(Boolean).sort()[0] ?? null,
    paymentMethod: PAYMENT_METHODS[Number(readText(body, 'Platnosc/FormaPlatnosci'))] ?? null,
    isPaid: readFlag(body, 'Platnosc/Zaplacono'),
    isSplitPayment: readFlag(body, 'Adnotacje/P_18A'),
    bankAccounts: [
      ...readBankAccounts(body, 'Platnosc/RachunekBankowy', { isFactor: false }),
      ...readBankAccounts(body, 'Platnosc/RachunekBankowyFaktora', { isFactor: true }),
    ],
  };
}

/** The gross total is read, not added up: the seller's rounding can make the parts differ from it. */
function readTotals(body) {
  return {
    currency: readRequired(readCurrency, body, 'KodWaluty'),
    amountNet: readTotal(body, NET_TOTAL_PATHS),
    amountVat: readTotal(body, VAT_TOTAL_PATHS),
    amountGross: readRequired(readAmount, body, 'P_15'),
    amountDue: readAmount(body, 'Rozliczenie/DoZaplaty'),
    orderAmountGross: readAmount(body, 'Zamowienie/WartoscZamowienia'),
  };
}

function readKind(body) {
  const code = readRequired(readText, body, 'RodzajFaktury');
  if (Object.hasOwn(KINDS, code)) return KINDS[code];
  throw createValueError(body, 'RodzajFaktury', `has unknown value="${code.slice(0, 50)}"`);
}

function getInvoiceBody(root) {
  const [body] = listElements(root, 'Fa');
  if (getLocalName(root) !== 'Faktura' || !body) {
    throw new XmlFileError('not_invoice', 'file is not an FA(3) or FA(2) invoice: no Faktura/Fa');
  }
  const version = readRequired(readText, root, 'Naglowek/WariantFormularza');
  if (!SCHEMA_VERSIONS.includes(version)) {
    const message = `invoice has schema FA(${version.slice(0, 10)}), not FA(3) or FA(2)`;
    throw new XmlFileError('invoice_version_unsupported', message);
  }
  return body;
}

function toInvoice(root) {
  const body = getInvoiceBody(root);
  const correctedInvoices = listElements(body, 'DaneFaKorygowanej');
  return {
    kind: readKind(body),
    externalNumber: readRequired(readText, body, 'P_2'),
    docDate: readRequired(readDate, body, 'P_1'),
    saleDate: readDate(body, 'P_6'),
    ...readParties(root),
    ...readTotals(body),
    ...readPayment(body),
    correctionReason: readText(body, 'PrzyczynaKorekty'),
    correctedNumbers: correctedInvoices.map(corrected =>
      readRequired(readText, corrected, 'NrFaKorygowanej'),
    ),
    lines: listLines(body, 'FaWiersz').map(readInvoiceLine),
    orderLines: listLines(body, 'Zamowienie/ZamowienieWiersz').map(readOrderLine),
  };
}

/**
 * Reads an FA(3) or FA(2) file. The result is plain data, so that it can leave a worker thread.
 *
 * @param {Uint8Array} bytes
 * @param {import('./xml.js').ParseXml} parseXml
 * @returns {{ invoice?: object, problem?: { code: string, detail: string, field?: string } }}
 */
export function readKsefInvoice(bytes, parseXml) {
  try {
    return { invoice: toInvoice(readXmlRoot(bytes, parseXml)) };
  } catch (error) {
    if (!(error instanceof XmlFileError)) throw error;
    return { problem: { code: error.code, detail: error.message, field: error.field } };
  }
}
