import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { joinParts } from '../../../components/joinParts';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { ListSkeleton } from '../../../components/states/ListSkeleton';
import { getRecordRoute } from '../../../entities/records/recordRoutes';
import { useRecord } from '../../../entities/records/useRecord';
import { RELATED_KINDS } from '../../../entities/tasks/relatedKinds';

/** A record that is deleted or unreadable shows only its kind. */
export function RelatedRecordCard({ relatedType, relatedId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { record, status } = useRecord(relatedType, relatedId);
  const kind = RELATED_KINDS[relatedType];
  const kindName = t(`tasks.relatedType.${relatedType}`);

  if (status === 'loading') return <ListSkeleton rowCount={1} />;
  return (
    <RowGroup>
      {record ? (
        <ListRow
          leading={<IconTile {...kind.appearance} />}
          title={kind.getTitle(record)}
          subtitle={joinParts([kindName, kind.getSubtitle(record, t)])}
          hasChevron
          onPress={() => navigation.navigate(...getRecordRoute(relatedType, relatedId))}
        />
      ) : (
        <ListRow
          leading={
            <IconTile icon={status === 'gone' ? 'lock-closed-outline' : 'cloud-offline-outline'} />
          }
          title={kindName}
          subtitle={t(`tasks.detail.related.${status}`)}
        />
      )}
    </RowGroup>
  );
}
