import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { ListSkeleton } from '../../../components/states/ListSkeleton';
import { useServerPages } from '../../../entities/records/useServerPages';
import { ReportStatus } from '../components/ReportStatus';
import { RowsSummary } from '../components/RowsSummary';
import { fetchRowsPage } from '../fetchRowsPage';
import { REPORT_KINDS } from '../reportKinds';

/** The records behind one figure of a report. */
export function ReportRowsScreen({ route }) {
  const { t } = useTranslation();
  const { reportKey, title, query } = route.params;
  const { rowsPath, appearance } = REPORT_KINDS[reportKey];
  const request = useServerPages(rowsPath, {
    params: query,
    isEnabled: useIsFocused(),
    fetchPage: fetchRowsPage,
  });
  const { pages } = request;
  const [firstPage] = pages;
  const hasRows = firstPage?.items.length > 0;
  const sections = useMemo(
    () => [{ key: 'rows', items: pages.flatMap(page => page.items) }],
    [pages],
  );
  const renderItem = useCallback(
    ({ item }) => {
      const { Row } = REPORT_KINDS[reportKey];
      return <Row row={item} page={firstPage} />;
    },
    [reportKey, firstPage],
  );

  return (
    <Screen>
      <StackHeader title={title} />
      <GroupedList
        sections={sections}
        renderItem={renderItem}
        header={hasRows && <RowsSummary reportKey={reportKey} page={firstPage} />}
        footer={hasRows && <ReportStatus request={request} />}
        empty={
          firstPage ? (
            <EmptyState
              {...appearance}
              title={t('reports.rows.empty.title')}
              message={t('reports.rows.empty.message')}
            />
          ) : (
            <ReportStatus request={request} skeleton={<ListSkeleton />} />
          )
        }
        onRefresh={request.reload}
        onEndReached={request.hasFailed ? undefined : request.loadMore}
        isLoadingMore={request.isLoadingMore}
      />
    </Screen>
  );
}
