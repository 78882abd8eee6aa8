import { getGrossPrice } from '@parafa/domain/products';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PRODUCT_KIND_APPEARANCE } from './productAppearance';
import { IconTile } from '../../components/IconTile';
import { joinParts } from '../../components/joinParts';
import { ListRow } from '../../components/list/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';

export function ProductRow({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();

  return (
    <ListRow
      leading={<IconTile {...PRODUCT_KIND_APPEARANCE[product.kind]} />}
      title={product.name}
      subtitle={joinParts([product.code, product.unit])}
      detail={t('products.list.gross', { amount: formatAmount(getGrossPrice(product)) })}
      badge={
        <Text variant="bodyStrong" isTabular>
          {formatAmount(product.netPrice)}
        </Text>
      }
      trailing={product.isPending && <PendingBadge />}
      onPress={() => navigation.navigate('ProductDetail', { id: product.id })}
    />
  );
}
