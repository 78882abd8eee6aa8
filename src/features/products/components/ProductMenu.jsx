import { MenuButton } from '../../../components/sheet/MenuButton';
import { useProductActions } from '../hooks/useProductActions';

export function ProductMenu({ product }) {
  const actions = useProductActions(product);
  return <MenuButton title={product.name} actions={actions} />;
}
