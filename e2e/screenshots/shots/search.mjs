const searchHotel = { fill: 'common.search', text: 'hotel' };
const searchUnknown = { fill: 'common.search', text: 'xyz' };

export const shots = {
  start: { route: 'Search' },
  results: { route: 'Search', steps: [searchHotel] },
  'no-match': { route: 'Search', steps: [searchUnknown] },
  kind: { route: 'SearchKind', params: { entity: 'document', query: 'oak' } },
  loading: { route: 'Search', network: 'stalled', steps: [searchUnknown] },
  error: { route: 'Search', network: 'failing', steps: [searchHotel] },
  offline: { route: 'Search', network: 'offline', steps: [searchHotel] },
};
