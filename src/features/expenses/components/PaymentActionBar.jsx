import { isAdmin } from '@parafa/domain/users';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from './ReasonSheet';
import { Button } from '../../../components/Button';
import { joinParts } from '../../../components/joinParts';
import { ActionBar } from '../../../components/layout/ActionBar';
import { useSheetSnapshot } from '../../../components/sheet/useSheetSnapshot';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useFormatters } from '../../../i18n/useFormatters';
import { sumReimbursements } from '../claimGroups';
import { useMarkPaid } from '../hooks/useMarkPaid';

/** `claims` are the selected ones. The sheet stays mounted when its claim was the last in the list. */
export function PaymentActionBar({ claims, isVisible }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const canReturn = isAdmin(useCurrentUser());
  const markPaid = useMarkPaid();
  const { snapshot, openSheet, sheetProps } = useSheetSnapshot();
  const [firstClaim] = claims;
  const caption = firstClaim
    ? joinParts([
        t('expenses.claimCount', { count: claims.length }),
        formatMoney(sumReimbursements(claims), firstClaim.currency),
      ])
    : t('expenses.payments.hint');

  return (
    <>
      {isVisible && (
        <ActionBar caption={caption}>
          {canReturn && claims.length === 1 && (
            <Button
              label={t('expenses.command.return.action')}
              variant="dangerOutline"
              onPress={() => openSheet({ action: 'return', claim: firstClaim })}
            />
          )}
          <Button
            label={t('expenses.command.mark-paid.action')}
            isDisabled={!firstClaim}
            onPress={() => markPaid(claims)}
          />
        </ActionBar>
      )}
      {snapshot && <ReasonSheet {...sheetProps} {...snapshot} />}
    </>
  );
}
