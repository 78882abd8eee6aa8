import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSearchResults } from './NoSearchResults';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { RowGroup } from '../../../components/list/RowGroup';
import { Notice } from '../../../components/Notice';
import { ListSkeleton } from '../../../components/states/ListSkeleton';
import { TextLink } from '../../../components/TextLink';
import { useNow } from '../../../entities/records/useNow';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { SEARCH_KINDS } from '../searchKinds';

function ResultGroup({ group: { entity, records, hasMore }, searchText, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`search.kind.${entity}.title`);

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {records.map(record => (
          <Fragment key={record.id}>{SEARCH_KINDS[entity].renderRow(record, now)}</Fragment>
        ))}
        {hasMore && (
          <TextLink
            label={t('search.showAll')}
            accessibilityLabel={t('search.showAllOf', { kind: title })}
            onPress={() => navigation.navigate('SearchKind', { entity, query: searchText })}
          />
        )}
      </RowGroup>
    </>
  );
}

/** `search` comes from `useSearch`. */
export function SearchResults({ search: { groups, searchText, isLoading, hasFailed, retry } }) {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <ScrollContent>
      <OfflineNotice message={t('search.offline')} />
      {hasFailed && (
        <Notice
          tone="warning"
          message={t('search.failed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {groups.map(group => (
        <ResultGroup key={group.entity} group={group} searchText={searchText} now={now} />
      ))}
      {groups.length === 0 && (isLoading ? <ListSkeleton rowCount={3} /> : <NoSearchResults />)}
    </ScrollContent>
  );
}
