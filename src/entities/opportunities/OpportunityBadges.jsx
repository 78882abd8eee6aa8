import { isOpenStage } from '@parafa/domain/opportunities';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { APPROVAL_TONES, STAGE_TONES } from './opportunityAppearance';
import { Badge } from '../../components/Badge';
import { PendingBadge } from '../../components/PendingBadge';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsTargetPending } from '../processes/useIsTargetPending';
import { useNow } from '../records/useNow';

const CLOSING_SOON_DAY_COUNT = 7;

function CloseBadge({ expectedClose }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const now = useNow();
  if (expectedClose === null) return <Badge label={t('crm.close.none')} tone="neutral" />;

  const dayCount = differenceInCalendarDays(parseISO(expectedClose), parseISO(now));
  const date = formatShortDate(expectedClose);

  if (dayCount < 0) return <Badge label={t('crm.close.late', { date })} tone="danger" />;
  if (dayCount === 0) return <Badge label={t('crm.close.today')} tone="warning" />;
  if (dayCount <= CLOSING_SOON_DAY_COUNT) {
    return <Badge label={t('crm.close.soon', { count: dayCount })} tone="warning" />;
  }
  return <Badge label={t('crm.close.later', { date })} tone="neutral" />;
}

export function OpportunityBadges({ opportunity, isStageShown = true }) {
  const { t } = useTranslation();
  const { stage, expectedClose, approvalStatus } = opportunity;
  const isPending = useIsTargetPending(opportunity);
  return (
    <>
      {isStageShown && <Badge label={t(`crm.stage.${stage}`)} tone={STAGE_TONES[stage]} />}
      {isOpenStage(stage) && <CloseBadge expectedClose={expectedClose} />}
      {approvalStatus !== null && (
        <Badge label={t(`crm.approval.${approvalStatus}`)} tone={APPROVAL_TONES[approvalStatus]} />
      )}
      {isPending && <PendingBadge />}
    </>
  );
}
