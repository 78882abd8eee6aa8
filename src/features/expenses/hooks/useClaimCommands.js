import { resolveApproverId } from '@parafa/domain/assignees';
import { CLAIM_COMMANDS, getCommandLock, isCommandPermitted } from '@parafa/domain/claimFlow';
import { isReceiptMissing } from '@parafa/domain/claimLines';
import { validateSubmission } from '@parafa/domain/claims';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMarkPaid } from './useMarkPaid';
import { useSheetSnapshot } from '../../../components/sheet/useSheetSnapshot';
import { showToast } from '../../../components/toast/showToast';
import { useCommand } from '../../../entities/saves/useCommand';
import { useTapThrottle } from '../../../entities/saves/useTapThrottle';
import { selectActiveUsers } from '../../../entities/users/selectActiveUsers';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useFormatters } from '../../../i18n/useFormatters';
import { prepareClaimCommand } from '../claimSaves';

function useBlockedSubmissionToast(claim) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();

  return function showBlockedSubmission([firstError]) {
    const lines = claim.lines.filter(isReceiptMissing);
    if (lines.length === 0) {
      showToast({ tone: 'danger', message: t(`errors.field.${firstError.code}`) });
      return;
    }
    const amount = formatMoney(lines[0].amountGross, lines[0].currency);
    showToast({
      tone: 'danger',
      message: t('expenses.command.submit.blocked', { count: lines.length, amount }),
      action: {
        label: t('expenses.command.submit.openLine'),
        onPress: () => navigation.navigate('ClaimLineForm', { id: claim.id, lineId: lines[0].id }),
      },
    });
  };
}

/** The commands that the user can give on `claim` now, and how each runs. */
export function useClaimCommands(claim) {
  const user = useCurrentUser();
  const activeUsers = useSelector(selectActiveUsers);
  const runCommand = useCommand('expenses.command');
  const markPaid = useMarkPaid();
  const showBlockedSubmission = useBlockedSubmissionToast(claim);
  const reasonSheet = useSheetSnapshot();
  const throttleTap = useTapThrottle();
  const nextApproverId = resolveApproverId(claim.userId, activeUsers);

  function submitClaim() {
    const errors = validateSubmission(claim);
    if (errors.length > 0) showBlockedSubmission(errors);
    else queueCommand('submit', { approverId: nextApproverId });
  }

  // Each command replaces its button with the next one, which a double tap would press.
  function queueCommand(action, input) {
    throttleTap(() => runCommand(prepareClaimCommand(claim, action, input)));
  }

  const handlers = {
    submit: submitClaim,
    withdraw: () => queueCommand('withdraw'),
    approve: () => queueCommand('approve'),
    reject: () => reasonSheet.openSheet({ action: 'reject', claim }),
    return: () => reasonSheet.openSheet({ action: 'return', claim }),
    'mark-paid': () => markPaid([claim]),
  };
  const allowedActions = CLAIM_COMMANDS.filter(
    action =>
      isCommandPermitted(user, claim, action, activeUsers) && !getCommandLock(claim, action),
  );
  return { allowedActions, handlers, nextApproverId, reasonSheet };
}
