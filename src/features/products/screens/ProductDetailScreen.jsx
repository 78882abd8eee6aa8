import { isAdmin } from '@parafa/domain/users';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StackHeader } from '../../../components/layout/StackHeader';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { useRecord } from '../../../entities/records/useRecord';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { ProductMenu } from '../components/ProductMenu';
import { ProductSummary } from '../components/ProductSummary';

export function ProductDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const canEdit = isAdmin(useCurrentUser());
  const { record: product, status, refresh } = useRecord('product', route.params.id);

  if (!product) {
    return (
      <MissingRecordScreen title={t('products.kind.product')} status={status} onRetry={refresh} />
    );
  }
  return (
    <Screen>
      <StackHeader
        title={t(`products.kind.${product.kind}`)}
        actions={canEdit && <ProductMenu product={product} />}
      />
      <ScrollContent onRefresh={refresh}>
        <ProductSummary product={product} />
      </ScrollContent>
      {canEdit && (
        <ActionBar>
          <Button
            label={t('common.edit')}
            icon="create-outline"
            onPress={() => navigation.navigate('ProductForm', { id: product.id })}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
