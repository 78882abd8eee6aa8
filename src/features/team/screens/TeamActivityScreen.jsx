import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { MemberRow } from '../components/MemberRow';
import { WorkItemRow } from '../components/WorkItemRow';
import { WorkloadHero } from '../components/WorkloadHero';
import { useTeamMembers } from '../hooks/useTeamMembers';
import { compareLatestFirst } from '../recentWork';

const getKey = item => item.user?.id ?? item.id;

function renderItem({ item }) {
  return item.user ? <MemberRow member={item} /> : <WorkItemRow item={item} isUserShown />;
}

export function TeamActivityScreen() {
  const { t } = useTranslation();
  const { members, list } = useTeamMembers();
  const recentWork = members.flatMap(member => member.recentWork).sort(compareLatestFirst);
  const sections = [
    { key: 'members', title: t('team.section.members'), items: members },
    { key: 'recent', title: t('team.section.recent'), items: recentWork },
  ];

  return (
    <Screen>
      <StackHeader title={t('team.title')} />
      <GroupedList
        sections={sections}
        renderItem={renderItem}
        getKey={getKey}
        header={
          members.length > 0 && (
            <WorkloadHero
              members={members}
              overline={t('team.memberCount', { count: members.length })}
            />
          )
        }
        empty={
          <ListPlaceholder list={list}>
            <EmptyState
              icon="people-outline"
              tone="info"
              title={t('team.empty.title')}
              message={t('team.empty.message')}
            />
          </ListPlaceholder>
        }
        onRefresh={list.refresh}
      />
    </Screen>
  );
}
