import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { joinParts } from '../../../components/joinParts';
import { ListRow } from '../../../components/list/ListRow';

export function MemberRow({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, openProcesses, openTasks, overdueCount } = member;
  const counts = [
    openProcesses.length > 0 && t('team.stepCount', { count: openProcesses.length }),
    openTasks.length > 0 && t('team.taskCount', { count: openTasks.length }),
  ];

  return (
    <ListRow
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      detail={joinParts(counts) || t('team.nothingOpen')}
      badge={
        overdueCount > 0 && (
          <Badge label={t('common.lateCount', { count: overdueCount })} tone="overdue" />
        )
      }
      onPress={() => navigation.navigate('TeamMember', { id: user.id })}
    />
  );
}
