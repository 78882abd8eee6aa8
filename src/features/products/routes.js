import { isAdmin } from '@parafa/domain/users';

import { ProductDetailScreen } from './screens/ProductDetailScreen';
import { ProductFormScreen } from './screens/ProductFormScreen';
import { ProductsScreen } from './screens/ProductsScreen';

export const productRoutes = {
  Products: { component: ProductsScreen, path: 'products' },
  ProductDetail: { component: ProductDetailScreen, path: 'products/:id' },
  ProductForm: { component: ProductFormScreen, isAllowed: isAdmin },
};
