import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../../components/sheet/MenuButton';
import { showToast } from '../../../components/toast/showToast';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';
import { useSave } from '../../../entities/saves/useSave';
import { buildUpdate } from '../../../sync/changes';

export function ProductMenu({ product }) {
  const { t } = useTranslation();
  const save = useSave();
  const deleteRecord = useDeleteRecord('product');
  const { name, active } = product;
  const toggleKey = active ? 'products.archive' : 'products.restore';

  async function toggleArchived() {
    const changes = [buildUpdate('product', product, { active: !active })];
    if (await save({ label: name, changes })) showToast({ message: t(`${toggleKey}.done`) });
  }

  const actions = [
    {
      icon: active ? 'archive-outline' : 'arrow-undo-outline',
      title: t(`${toggleKey}.action`),
      subtitle: t(`${toggleKey}.hint`),
      onPress: toggleArchived,
    },
    {
      icon: 'trash-outline',
      title: t('common.delete'),
      isDanger: true,
      onPress: () => deleteRecord(product, 'products.delete'),
    },
  ];
  return <MenuButton title={name} actions={actions} />;
}
