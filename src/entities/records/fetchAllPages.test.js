import { fetchAllPages } from './fetchAllPages';

function createPagedSource({ isLastPageCached }) {
  const firstPage = { items: [{ id: 'first' }], nextCursor: 'last', isCached: true };
  const lastPage = { items: [{ id: 'last' }], nextCursor: null, isCached: isLastPageCached };
  return { fetchPage: async (_entity, { cursor }) => (cursor === 'last' ? lastPage : firstPage) };
}

test('follows the cursor to the last page', async () => {
  const page = await fetchAllPages(createPagedSource({ isLastPageCached: true }), 'event', {});

  expect(page.items).toEqual([{ id: 'first' }, { id: 'last' }]);
});

test('is uncached if any page is', async () => {
  const page = await fetchAllPages(createPagedSource({ isLastPageCached: false }), 'event', {});

  expect(page.isCached).toBe(false);
});
