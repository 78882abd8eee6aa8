export const shots = {
  start: { route: 'Search' },
  results: { route: 'Search', steps: [{ fill: 'common.search', text: 'hotel' }] },
  'no-match': { route: 'Search', steps: [{ fill: 'common.search', text: 'xyz' }] },
  kind: { route: 'SearchKind', params: { entity: 'document', query: 'oak' } },
};
