import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/sheet/ActionSheet';

/** A detail header's Edit button, and its menu unless every entry of `menuActions` is falsy. */
export function RecordActions({ title, onEdit, menuActions }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="create-outline" label={t('common.edit')} onPress={onEdit} />
      {menuActions.some(Boolean) && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={menuActions}
      />
    </>
  );
}
