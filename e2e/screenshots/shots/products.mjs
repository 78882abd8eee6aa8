export const shots = {
  list: { route: 'Products' },
  empty: { route: 'Products', user: 'admin', isEmpty: true },
  detail: { route: 'ProductDetail', record: ['product', 'BIU-160R'], user: 'admin' },
  form: { route: 'ProductForm', record: ['product', 'BIU-160R'], user: 'admin' },
  'no-match': { route: 'Products', steps: [{ fill: 'common.search', text: 'zzz' }] },
  'read-only': { route: 'ProductDetail', record: ['product', 'BIU-160R'] },
  'form-errors': { route: 'ProductForm', user: 'admin', steps: [{ tap: 'common.save' }] },
};
