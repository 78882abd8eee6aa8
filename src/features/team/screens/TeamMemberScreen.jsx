import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../../../components/layout/FloatingButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { StepRow } from '../../../entities/processes/StepRow';
import { MissingRecordScreen } from '../../../entities/records/MissingRecordScreen';
import { TaskRow } from '../../../entities/tasks/TaskRow';
import { describeUser } from '../../../entities/users/describeUser';
import { useFormatters } from '../../../i18n/useFormatters';
import { WorkItemRow } from '../components/WorkItemRow';
import { WorkloadHero } from '../components/WorkloadHero';
import { useTeamMembers } from '../hooks/useTeamMembers';

const getKey = ({ process, task, workItem }) => (process ?? task ?? workItem).id;

function listSections(t, { openProcesses, openTasks, recentWork }) {
  return [
    { key: 'steps', items: openProcesses.map(process => ({ process })) },
    { key: 'tasks', items: openTasks.map(task => ({ task })) },
    { key: 'recent', items: recentWork.map(workItem => ({ workItem })) },
  ].map(section => ({ ...section, title: t(`team.section.${section.key}`) }));
}

export function TeamMemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { id } = route.params;
  const { members, now, list } = useTeamMembers();
  const member = members.find(({ user }) => user.id === id);
  const renderItem = useCallback(
    ({ item: { process, task, workItem } }) => {
      if (process) return <StepRow process={process} now={now} />;
      if (task) return <TaskRow task={task} now={now} subjectId={id} />;
      return <WorkItemRow item={workItem} />;
    },
    [id, now],
  );

  if (!member) {
    const status = list.status === 'ready' ? 'gone' : list.status;
    return <MissingRecordScreen title={t('team.title')} status={status} onRetry={list.refresh} />;
  }
  return (
    <Screen>
      <StackHeader title={member.user.displayName} />
      <GroupedList
        sections={listSections(t, member)}
        renderItem={renderItem}
        getKey={getKey}
        header={
          <WorkloadHero members={[member]} overline={describeUser(t, formatters, member.user)} />
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="info"
            title={t('team.nothingOpen')}
            message={t('team.idleMessage')}
          />
        }
        onRefresh={list.refresh}
        hasFloatingButton
      />
      <FloatingButton
        label={t('tasks.add')}
        onPress={() => navigation.navigate('TaskForm', { assigneeId: id })}
      />
    </Screen>
  );
}
