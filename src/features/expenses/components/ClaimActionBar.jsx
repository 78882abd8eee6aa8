import { useTranslation } from 'react-i18next';

import { ReasonSheet } from './ReasonSheet';
import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';
import { useClaimCommands } from '../hooks/useClaimCommands';

/** In the order shown. */
const BUTTONS = [
  { action: 'withdraw', variant: 'secondary' },
  { action: 'reject', variant: 'dangerOutline' },
  { action: 'return', variant: 'dangerOutline' },
  { action: 'approve', icon: 'checkmark' },
  { action: 'mark-paid' },
  { action: 'submit' },
];

function useCaption(claim, { allowedActions, nextApproverId }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getUserName = useUserNames();
  const user = useCurrentUser();

  if (allowedActions.includes('submit')) {
    if (nextApproverId === user.id) return t('expenses.caption.goesToSelf');
    return t('expenses.caption.goesTo', { name: getUserName(nextApproverId) });
  }
  if (allowedActions.includes('mark-paid')) {
    const amount = formatMoney(claim.reimbursableAmount, claim.currency);
    return t('expenses.caption.toPay', { amount, name: getUserName(claim.userId) });
  }
  if (claim.status === 'approved') return t('finance.ownClaims');
  const name = getUserName(claim.approverId);
  if (!allowedActions.includes('approve')) return t('expenses.caption.waitingFor', { name });
  if (claim.userId === user.id) return t('expenses.caption.ownClaim');
  return claim.approverId !== user.id && t('expenses.caption.actingFor', { name });
}

/** Keep it mounted without buttons too, so that an open sheet keeps its text when the claim changes. */
export function ClaimActionBar({ claim }) {
  const { t } = useTranslation();
  const commands = useClaimCommands(claim);
  const caption = useCaption(claim, commands);
  const { snapshot, sheetProps } = commands.reasonSheet;
  const buttons = BUTTONS.filter(({ action }) => commands.allowedActions.includes(action));
  const labelKey = claim.status === 'rejected' ? 'again' : 'action';

  return (
    <>
      {buttons.length > 0 && (
        <ActionBar caption={caption}>
          {buttons.map(({ action, ...appearance }) => (
            <Button
              key={action}
              {...appearance}
              label={t(`expenses.command.${action}.${labelKey}`)}
              onPress={commands.handlers[action]}
            />
          ))}
        </ActionBar>
      )}
      {snapshot && <ReasonSheet {...sheetProps} {...snapshot} />}
    </>
  );
}
