import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { MenuButton } from '../../../components/sheet/MenuButton';

/** A detail header's Edit button, and its menu unless every entry of `menuActions` is falsy. */
export function RecordActions({ title, onEdit, menuActions }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton icon="create-outline" label={t('common.edit')} onPress={onEdit} />
      <MenuButton title={title} actions={menuActions} />
    </>
  );
}
