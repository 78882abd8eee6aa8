import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/sheet/ActionSheet';
import { useProductActions } from '../hooks/useProductActions';

export function ProductMenu({ product }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = useProductActions(product);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={product.name}
        actions={actions}
      />
    </>
  );
}
