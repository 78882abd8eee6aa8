export const shots = {
  list: { route: 'Products' },
  empty: { route: 'Products', user: 'admin', isEmpty: true },
  detail: { route: 'ProductDetail', record: ['product', 'BIU-160R'], user: 'admin' },
  form: { route: 'ProductForm', record: ['product', 'BIU-160R'], user: 'admin' },
};
