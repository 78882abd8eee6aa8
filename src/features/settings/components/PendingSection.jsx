import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconTile } from '../../../components/IconTile';
import { joinParts } from '../../../components/joinParts';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ExpandableList } from '../../../components/list/ExpandableList';
import { ListRow } from '../../../components/list/ListRow';
import { UploadProgress } from '../../../entities/attachments/UploadProgress';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectPendingSaves } from '../../../sync/queueSelectors';
import { describeChanges } from '../descriptions/describeChanges';
import { describePeriod } from '../descriptions/describePeriod';
import { useDescription } from '../hooks/useDescription';
import { findPendingSaveRoute } from '../saveRoutes';

const INITIAL_ROW_COUNT = 5;

function PendingSaveRow({ save }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const navigation = useNavigation();
  const recordRoute = findPendingSaveRoute(save);
  const period = useDescription(describePeriod, save.changes);
  return (
    <View>
      <ListRow
        leading={<IconTile icon="cloud-upload-outline" tone="warning" />}
        title={save.label}
        subtitle={joinParts([describeChanges(t, save.changes), period])}
        detail={t('settings.pending.savedAt', {
          dateTime: formatRelativeDateTime(save.changes[0].createdAt),
        })}
        hasChevron={recordRoute !== null}
        onPress={recordRoute ? () => navigation.navigate(...recordRoute) : undefined}
      />
      <UploadProgress fileKeys={save.fileKeys} />
    </View>
  );
}

/** The saves that wait to be sent, in their order. Flagged ones are in `AttentionSection`. */
export function PendingSection() {
  const { t } = useTranslation();
  const saves = useSelector(selectPendingSaves).filter(save => !save.isFlagged);
  if (saves.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('settings.pending.title')} />
      <ExpandableList
        items={saves}
        renderItem={save => <PendingSaveRow key={save.id} save={save} />}
        initialCount={INITIAL_ROW_COUNT}
      />
    </>
  );
}
