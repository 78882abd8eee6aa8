import { selectRecords } from '../../sync/overlay';

function preferActive(companies) {
  return companies.find(company => company.active) ?? companies[0];
}

/** Looks in the cache, which is bounded, and then on the server if that can be reached. */
export async function findCompanyByTaxId({ store, sync }, taxId) {
  const state = store.getState();
  const cachedCompanies = selectRecords(state, 'company').filter(
    company => company.taxId === taxId,
  );
  if (cachedCompanies.length > 0 || !state.syncStatus.isOnline) {
    return preferActive(cachedCompanies);
  }

  const page = await sync.fetchPage('company', { taxId }).catch(() => ({ items: [] }));
  return preferActive(page.items);
}
