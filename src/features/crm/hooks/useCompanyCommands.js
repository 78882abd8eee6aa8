import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/toast/showToast';
import { useDeleteRecord } from '../../../entities/saves/useDeleteRecord';
import { useSave } from '../../../entities/saves/useSave';
import { buildCommand } from '../../../sync/changes';

export function useCompanyCommands(company) {
  const { t } = useTranslation();
  const save = useSave();
  const deleteRecord = useDeleteRecord('company');

  async function sendCommand(action, message) {
    const changes = [buildCommand('company', company, action)];
    if (await save({ label: company.name, changes })) showToast({ message });
  }

  return {
    archiveCompany: () => sendCommand('archive', t('crm.company.archivedToast')),
    restoreCompany: () => sendCommand('unarchive', t('crm.company.restoredToast')),
    deleteCompany: () => deleteRecord(company, 'crm.company.deletion'),
  };
}
