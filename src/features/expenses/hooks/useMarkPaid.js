import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheet/ConfirmProvider';
import { useCommand } from '../../../entities/saves/useCommand';
import { useFormatters } from '../../../i18n/useFormatters';
import { sumReimbursements } from '../claimGroups';
import { prepareClaimCommand } from '../claimSaves';

/** Returns a function that asks once, then marks each claim in a save of its own. */
export function useMarkPaid() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const confirm = useConfirm();
  const runCommand = useCommand('expenses.command');

  return async function markPaid(claims) {
    const amount = formatMoney(sumReimbursements(claims), claims[0].currency);
    const isConfirmed = await confirm({
      title: t('expenses.command.mark-paid.title', { count: claims.length }),
      message: t('expenses.command.mark-paid.message', { amount }),
      confirmLabel: t('expenses.command.mark-paid.confirm'),
    });
    if (isConfirmed) {
      await runCommand(...claims.map(claim => prepareClaimCommand(claim, 'mark-paid')));
    }
  };
}
