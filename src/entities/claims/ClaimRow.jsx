import { isClaimAwaitingUser } from '@parafa/domain/claimFlow';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CLAIM_STATUS_APPEARANCE } from './claimAppearance';
import { describeClaimStatus } from './describeClaimStatus';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { joinParts } from '../../components/joinParts';
import { ListRow } from '../../components/list/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { useFormatters } from '../../i18n/useFormatters';
import { useSubstitutionLabel } from '../absences/useSubstitutionLabel';
import { useIsTargetPending } from '../processes/useIsTargetPending';
import { useUserNames } from '../users/useUserNames';

/** When the claim got its status. A substitution adds to the history and leaves the status as it is. */
function getStatusTime({ status, submittedAt, history, createdAt }) {
  return status === 'submitted' ? submittedAt : (history.at(-1)?.at ?? createdAt);
}

/** Someone else's claim names its claimant. */
export const ClaimRow = memo(function ClaimRow({ claim }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const getUserName = useUserNames();
  const addSubstitution = useSubstitutionLabel();
  const isOwn = useSelector(state => state.userId === claim.userId);
  const isAwaitingMe = useSelector(state => isClaimAwaitingUser(claim, state.userId));
  const isPending = useIsTargetPending(claim);
  const appearance = CLAIM_STATUS_APPEARANCE[claim.status];
  const summary = [
    formatMoney(claim.totalGross, claim.currency),
    isOwn ? t('expenses.lineCount', { count: claim.lines.length }) : getUserName(claim.userId),
  ];
  const statusLabel = describeClaimStatus(t, claim);

  return (
    <ListRow
      leading={<IconTile {...appearance} />}
      title={claim.title}
      subtitle={addSubstitution(joinParts(summary), isAwaitingMe ? claim.absentUserId : null)}
      detail={formatRelativeDate(getStatusTime(claim), {
        isSentenceStart: true,
      })}
      badge={isPending ? <PendingBadge /> : <Badge label={statusLabel} tone={appearance.tone} />}
      onPress={() => navigation.navigate('ClaimDetail', { id: claim.id })}
    />
  );
});
