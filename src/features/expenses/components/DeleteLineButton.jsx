import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { useConfirmedDeletion } from '../../../entities/saves/useConfirmedDeletion';
import { useFormatters } from '../../../i18n/useFormatters';
import { prepareLineRemoval } from '../claimSaves';

export function DeleteLineButton({ claim, line, allowLeave }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const deleteAfterConfirmation = useConfirmedDeletion(allowLeave);
  const question = {
    title: t('expenses.line.deleteTitle'),
    message: t('expenses.line.deleteMessage', {
      amount: formatMoney(line.convertedAmount, claim.currency),
    }),
  };
  return (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('expenses.line.delete')}
      onPress={() => deleteAfterConfirmation(question, prepareLineRemoval(claim, line))}
    />
  );
}
