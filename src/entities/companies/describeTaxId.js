function formatTaxId(taxId) {
  return taxId.replace(/^(\d{3})(\d{3})(\d{2})(\d{2})$/, '$1-$2-$3-$4');
}

export function describeTaxId(t, { taxId }) {
  return taxId && t('companies.taxId', { taxId: formatTaxId(taxId) });
}
