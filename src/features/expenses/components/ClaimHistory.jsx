import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../components/joinParts';
import { Timeline, TimelineItem } from '../../../components/Timeline';
import { getActionAppearance } from '../../../entities/history/getActionAppearance';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

function describeActor(t, getUserName, entry) {
  const name = getUserName(entry.userId, { isSelfYou: !entry.isOwnDecision });
  if (entry.isOwnDecision) return t('expenses.history.ownDecision', { name });
  if (entry.isByProcess) return t('expenses.history.byProcess', { name });
  if (!entry.onBehalfOfId) return name;
  return t('expenses.history.inPlaceOf', { name, approverName: getUserName(entry.onBehalfOfId) });
}

export function ClaimHistory({ history }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();

  return (
    <Timeline>
      {history.map((entry, index) => (
        <TimelineItem
          key={index}
          {...getActionAppearance(entry.action)}
          title={t(`expenses.history.${entry.action}`)}
          subtitle={joinParts([
            describeActor(t, getUserName, entry),
            formatRelativeDateTime(entry.at),
          ])}
          note={entry.reason}
        />
      ))}
    </Timeline>
  );
}
