import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { ClaimRow } from '../../../entities/claims/ClaimRow';
import { StepRow } from '../../../entities/processes/StepRow';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { useNow } from '../../../entities/records/useNow';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { InboxEmptyState } from '../components/InboxEmptyState';
import { InboxSwitch } from '../components/InboxSwitch';
import { ProcessRow } from '../components/ProcessRow';
import { useInbox } from '../hooks/useInbox';
import { INBOX_VIEWS, resolveViewName } from '../inboxViews';

/** The route's `view` parameter is a key of `INBOX_VIEWS`. */
export function WorkflowScreen({ navigation, route }) {
  const { t } = useTranslation();
  const viewName = resolveViewName(route.params?.view, useCurrentUser());
  const now = useNow();
  const { list, sections } = useInbox(viewName, now);
  const isMine = INBOX_VIEWS[viewName].segment === 'mine';
  const renderItem = useCallback(
    ({ item }) => {
      if ('lines' in item) return <ClaimRow claim={item} />;
      return isMine ? (
        <StepRow process={item} now={now} />
      ) : (
        <ProcessRow process={item} now={now} />
      );
    },
    [isMine, now],
  );
  const openForm = () => navigation.navigate('ProcessForm');

  // A tab keeps its params, so the filter that Home set would hide task steps on every later visit.
  useEffect(() => {
    if (viewName !== 'approvals') return undefined;
    return navigation.addListener('tabPress', () => navigation.setParams({ view: 'mine' }));
  }, [navigation, viewName]);

  return (
    <Screen>
      <TabHeader
        title={t('navigation.workflow')}
        actions={
          <IconButton icon="play-outline" label={t('workflow.start.title')} onPress={openForm} />
        }
      />
      <InboxSwitch viewName={viewName} onChange={view => navigation.setParams({ view })} />
      <GroupedList
        key={viewName}
        sections={sections}
        renderItem={renderItem}
        empty={
          <ListPlaceholder list={list}>
            <InboxEmptyState viewName={viewName} onStart={openForm} />
          </ListPlaceholder>
        }
        onRefresh={list.refresh}
        onEndReached={list.loadMore}
        isLoadingMore={list.isLoadingMore}
      />
    </Screen>
  );
}
