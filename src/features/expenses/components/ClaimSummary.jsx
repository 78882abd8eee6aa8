import { findOpenRejection, isClaimant } from '@parafa/domain/claimFlow';
import { isPaidByCompany, sumLines } from '@parafa/domain/claims';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard } from '../../../components/HeroCard';
import { joinParts } from '../../../components/joinParts';
import { Notice } from '../../../components/Notice';
import { PendingBadge } from '../../../components/PendingBadge';
import { describeClaimStatus } from '../../../entities/claims/describeClaimStatus';
import { useIsTargetPending } from '../../../entities/processes/useIsTargetPending';
import { FailedSaveNotice } from '../../../entities/saves/FailedSaveNotice';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

function getReimbursementKey(claim, isOwn) {
  if (claim.status === 'paid') return 'expenses.detail.paidBack';
  return isOwn ? 'expenses.detail.backToYou' : 'expenses.detail.toPayBack';
}

function ClaimHero({ claim }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getUserName = useUserNames();
  const isOwn = isClaimant(useCurrentUser(), claim);
  const { currency, lines } = claim;
  const status = describeClaimStatus(t, claim);
  const companyLines = lines.filter(isPaidByCompany);
  const columns = [
    !isOwn && { label: t('expenses.detail.claimant'), value: getUserName(claim.userId) },
    {
      label: t(getReimbursementKey(claim, isOwn)),
      value: formatMoney(claim.reimbursableAmount, currency),
    },
    companyLines.length > 0 && {
      label: t('expenses.paymentMethod.company_card'),
      value: formatMoney(sumLines(companyLines), currency),
    },
  ];

  return (
    <HeroCard
      overline={joinParts([status, t('expenses.lineCount', { count: lines.length })])}
      amount={formatMoney(claim.totalGross, currency)}
      columns={columns.filter(Boolean)}
    />
  );
}

/** `lines` carry the duplicate marks that the screen shows. */
export function ClaimSummary({ claim, lines }) {
  const { t } = useTranslation();
  const getUserName = useUserNames();
  const isPending = useIsTargetPending(claim);
  const rejection = findOpenRejection(claim);
  const isRejected = claim.status === 'rejected';
  const duplicateCount = lines.filter(line => line.duplicateReason).length;

  return (
    <>
      <ClaimHero claim={claim} />
      {isPending && (
        <View className="flex-row">
          <PendingBadge />
        </View>
      )}
      <FailedSaveNotice id={claim.id} />
      {rejection && (
        <Notice
          tone={isRejected ? 'danger' : 'info'}
          icon="arrow-undo-outline"
          title={t(`expenses.detail.rejection.${isRejected ? rejection.action : 'earlier'}`, {
            name: getUserName(rejection.userId),
          })}
          message={rejection.reason}
        />
      )}
      {duplicateCount > 0 && (
        <Notice
          tone="warning"
          icon="copy-outline"
          message={t('expenses.detail.duplicateCount', { count: duplicateCount })}
        />
      )}
    </>
  );
}
