import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { describeAction, describeActor, describeFieldChanges } from './describeEntry';
import { FieldChanges } from './FieldChanges';
import { getActionAppearance } from './getActionAppearance';
import { joinParts } from '../../components/joinParts';
import { TimelineItem } from '../../components/Timeline';
import { useFormatters } from '../../i18n/useFormatters';
import { selectRecord } from '../../sync/overlay';
import { useOrganisation } from '../organisations/useOrganisation';
import { useUserNames } from '../users/useUserNames';

export function HistoryEntry({ entry }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getUserName = useUserNames();
  const { currency: baseCurrency } = useOrganisation();
  const store = useStore();
  const findRecord = (entity, id) => selectRecord(store.getState(), entity, id);
  const time = formatters.formatRelativeDateTime(entry.occurredAt);

  return (
    <TimelineItem
      {...getActionAppearance(entry.action)}
      title={describeAction(t, entry)}
      subtitle={joinParts([describeActor(t, getUserName, entry), time])}
      note={entry.comment && t('workflow.history.quote', { text: entry.comment })}
    >
      <FieldChanges
        changes={describeFieldChanges(entry, { t, formatters, findRecord, baseCurrency })}
      />
    </TimelineItem>
  );
}
