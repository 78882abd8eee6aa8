import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from './ActionSheet';
import { IconButton } from '../IconButton';

/** A header's "more" button with its `ActionSheet`. It is hidden while every action is falsy. */
export function MenuButton({ title, actions, children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {actions.some(Boolean) && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} actions={actions}>
        {children}
      </ActionSheet>
    </>
  );
}
