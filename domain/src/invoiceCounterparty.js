import { isTaxId } from './companies.js';
import { foldText } from './search.js';

/** A Polish legal form at the end of a folded name, abbreviated or in full. */
const LEGAL_FORM_PATTERN = / (sp z o ?o|sp [jkp]|s ?a|s c|spolka)( .*)?$/;

function toComparableName(name) {
  return foldText(name ?? '').replace(LEGAL_FORM_PATTERN, '');
}

/**
 * The other party of a KSeF invoice: the buyer if the organisation issued it, or else the seller.
 * An organisation stores no tax ID, so it is recognised by its name, whatever the legal form.
 *
 * @returns {{ name: string | null, taxId: string | null, address: string | null }}
 */
export function getInvoiceCounterparty(invoice, organisationName) {
  const isOwnName = name => toComparableName(name) === toComparableName(organisationName);
  if (isOwnName(invoice.sellerName) && !isOwnName(invoice.buyerName)) {
    // A company record takes only a Polish tax ID, which a consumer or a foreign buyer lacks.
    const taxId = isTaxId(invoice.buyerTaxId) ? invoice.buyerTaxId : null;
    return { name: invoice.buyerName, taxId, address: invoice.buyerAddress };
  }
  return { name: invoice.sellerName, taxId: invoice.sellerTaxId, address: invoice.sellerAddress };
}
