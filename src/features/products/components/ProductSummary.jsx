import { getGrossPrice, getVatAmount } from '@parafa/domain/products';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard } from '../../../components/HeroCard';
import { IconTile } from '../../../components/IconTile';
import { DetailRow } from '../../../components/list/DetailRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { Notice } from '../../../components/Notice';
import { PendingBadge } from '../../../components/PendingBadge';
import { Text } from '../../../components/Text';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { PRODUCT_KIND_APPEARANCE } from '../../../entities/products/productAppearance';
import { useFormatters } from '../../../i18n/useFormatters';

export function ProductSummary({ product }) {
  const { t } = useTranslation();
  const { currency } = useOrganisation();
  const { formatDate, formatMoney, formatNumber } = useFormatters();
  const rate = formatNumber(product.vatRate);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile {...PRODUCT_KIND_APPEARANCE[product.kind]} size={56} />
        <View className="flex-1 items-start gap-1">
          <Text variant="title" role="heading">
            {product.name}
          </Text>
          {product.isPending && <PendingBadge />}
        </View>
      </View>
      {!product.active && (
        <Notice tone="warning" icon="archive-outline" message={t('products.detail.archived')} />
      )}
      <HeroCard
        overline={t('products.field.netPrice')}
        amount={formatMoney(product.netPrice, currency)}
        columns={[
          {
            label: t('products.detail.vat', { rate }),
            value: formatMoney(getVatAmount(product), currency),
          },
          {
            label: t('products.field.grossPrice'),
            value: formatMoney(getGrossPrice(product), currency),
          },
        ]}
      />
      <RowGroup>
        <DetailRow label={t('products.field.code')} value={product.code} />
        <DetailRow label={t('products.field.unit')} value={product.unit} />
        {!product.isPending && (
          <DetailRow label={t('products.detail.updatedAt')} value={formatDate(product.updatedAt)} />
        )}
      </RowGroup>
    </>
  );
}
