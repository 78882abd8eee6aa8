import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { joinParts } from '../../../components/joinParts';
import { ListRow } from '../../../components/list/ListRow';
import { getRecordRoute } from '../../../entities/records/recordRoutes';
import { useUserNames } from '../../../entities/users/useUserNames';
import { useFormatters } from '../../../i18n/useFormatters';

const KIND_APPEARANCE = {
  approved: { icon: 'thumbs-up-outline', tone: 'success' },
  document: { icon: 'document-text-outline', tone: 'info' },
  done: { icon: 'git-branch-outline', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  task: { icon: 'checkmark-done-outline', tone: 'success' },
};

/** @param {{ item: import('../recentWork').WorkItem, isUserShown?: boolean }} props */
export function WorkItemRow({ item, isUserShown = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDateTime } = useFormatters();
  const getUserName = useUserNames();
  const details = [
    isUserShown && getUserName(item.userId),
    formatRelativeDateTime(item.finishedAt, { isSentenceStart: !isUserShown }),
  ];

  return (
    <ListRow
      leading={<IconTile {...KIND_APPEARANCE[item.kind]} />}
      title={item.title}
      subtitle={joinParts([t(`team.work.${item.kind}`), item.subtitle])}
      detail={joinParts(details)}
      onPress={() => navigation.navigate(...getRecordRoute(item.entity, item.recordId))}
    />
  );
}
