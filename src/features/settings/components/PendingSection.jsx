import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconTile } from '../../../components/IconTile';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { TextLink } from '../../../components/TextLink';
import { UploadProgress } from '../../../entities/attachments/UploadProgress';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectPendingSaves } from '../../../sync/queueSelectors';
import { describeChanges } from '../descriptions/describeChanges';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

function PendingSaveRow({ save }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  return (
    <View>
      <ListRow
        leading={<IconTile icon="cloud-upload-outline" tone="warning" />}
        title={save.label}
        subtitle={describeChanges(t, save.changes)}
        detail={formatRelativeDateTime(save.changes[0].createdAt, { isSentenceStart: true })}
      />
      <UploadProgress fileKeys={save.fileKeys} />
    </View>
  );
}

/** The saves that wait to be sent, in their order. Flagged ones are in `AttentionSection`. */
export function PendingSection() {
  const { t } = useTranslation();
  const saves = useSelector(selectPendingSaves).filter(save => !save.isFlagged);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (saves.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('settings.pending.title')} />
      <RowGroup>
        {saves.slice(0, rowCount).map(save => (
          <PendingSaveRow key={save.id} save={save} />
        ))}
        {saves.length > rowCount && (
          <TextLink
            label={t('settings.pending.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}
