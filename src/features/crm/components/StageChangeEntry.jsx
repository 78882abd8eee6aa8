import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../components/joinParts';
import { TimelineItem } from '../../../components/Timeline';
import { STAGE_TONES } from '../../../entities/opportunities/opportunityAppearance';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

const CLOSED_STAGE_ICONS = { won: 'trophy', lost: 'close' };

/** `isLinked` names the opportunity and opens it, for a timeline outside its own screen. */
export function StageChangeEntry({ entry: { opportunity, change, isCreation }, isLinked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate, formatMoney } = useFormatters();
  const getUserName = useUserNames();
  const { stage, at, userId, value, currency } = change;
  const subtitleParts = [
    formatRelativeDate(at, { isSentenceStart: true }),
    getUserName(userId, { isSelfYou: true }),
    formatMoney(value, currency),
  ];

  return (
    <TimelineItem
      icon={CLOSED_STAGE_ICONS[stage] ?? 'trending-up'}
      tone={STAGE_TONES[stage]}
      title={t(isCreation ? 'crm.timeline.created' : 'crm.timeline.moved', {
        stage: t(`crm.stage.${stage}`),
      })}
      subtitle={joinParts(subtitleParts)}
      note={isLinked && opportunity.title}
      onPress={
        isLinked
          ? () => navigation.navigate('OpportunityDetail', { id: opportunity.id })
          : undefined
      }
    />
  );
}
