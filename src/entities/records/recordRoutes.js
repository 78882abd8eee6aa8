/** The route that shows each entity. It takes `{ id }`. */
const DETAIL_ROUTE_NAMES = {
  booking: 'BookingDetail',
  company: 'CompanyDetail',
  contact: 'ContactDetail',
  document: 'DocumentDetail',
  event: 'EventDetail',
  expense_claim: 'ClaimDetail',
  opportunity: 'OpportunityDetail',
  process: 'ProcessDetail',
  product: 'ProductDetail',
  resource: 'ResourceDetail',
  task: 'TaskDetail',
};

/** The arguments for `navigation.navigate`, or null for an entity without a screen of its own. */
export function getRecordRoute(entity, id) {
  return entity in DETAIL_ROUTE_NAMES ? [DETAIL_ROUTE_NAMES[entity], { id }] : null;
}
