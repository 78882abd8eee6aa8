import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';

const CAPTION_KEYS = {
  draft: 'documents.detail.draftHint',
  rejected: 'documents.detail.rejectedHint',
  archived: 'documents.lock.document_archived',
};

/** The last of `actions` is the main button. */
export function DocumentActionBar({ status, actions }) {
  const { t } = useTranslation();
  if (actions.length === 0) return null;

  return (
    <ActionBar caption={status in CAPTION_KEYS && t(CAPTION_KEYS[status])}>
      {actions.map(({ name, title, icon, onPress }, index) => {
        const isMain = index === actions.length - 1;
        return (
          <Button
            key={name}
            label={title}
            icon={isMain ? icon : undefined}
            variant={isMain ? 'primary' : 'secondary'}
            onPress={onPress}
          />
        );
      })}
    </ActionBar>
  );
}
