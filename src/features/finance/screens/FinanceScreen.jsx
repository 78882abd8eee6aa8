import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CounterGrid, CounterTile } from '../../../components/CounterTile';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { selectPayableClaims } from '../../../entities/claims/claimSelectors';
import { NoUnpaidInvoices } from '../components/NoUnpaidInvoices';
import { UnpaidInvoiceRow } from '../components/UnpaidInvoiceRow';
import { useUnpaidCounts } from '../hooks/useUnpaidCounts';
import { useUnpaidInvoices } from '../hooks/useUnpaidInvoices';

const PREVIEW_ROW_COUNT = 5;

export function FinanceScreen({ navigation }) {
  const { t } = useTranslation();
  const { list, groups, today } = useUnpaidInvoices();
  const serverCounts = useUnpaidCounts(today);
  const claims = useSelector(selectPayableClaims);
  const openInvoices = () => navigation.navigate('UnpaidInvoices');

  return (
    <Screen>
      <StackHeader title={t('finance.title')} />
      <ScrollContent onRefresh={list.refresh}>
        <CounterGrid>
          <CounterTile
            label={t('finance.invoices.title')}
            count={serverCounts?.unpaidCount ?? list.records.length}
            lateCount={serverCounts?.overdueCount ?? groups.overdue.length}
            icon="receipt-outline"
            tone="accent"
            onPress={openInvoices}
          />
          <CounterTile
            label={t('finance.claims')}
            count={claims.length}
            icon="cash-outline"
            tone="success"
            onPress={() => navigation.navigate('ClaimPayments')}
          />
        </CounterGrid>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="folder-open-outline" tone="info" />}
            title={t('finance.monthEnd.title')}
            subtitle={t('finance.monthEnd.subtitle')}
            hasChevron
            onPress={() => navigation.navigate('MonthEnd')}
          />
        </RowGroup>
        {list.records.length === 0 ? (
          <NoUnpaidInvoices list={list} />
        ) : (
          <>
            <SectionHeading
              title={t('finance.nextPayments')}
              link={{ label: t('finance.seeAll'), onPress: openInvoices }}
            />
            <RowGroup>
              {list.records.slice(0, PREVIEW_ROW_COUNT).map(invoice => (
                <UnpaidInvoiceRow key={invoice.id} invoice={invoice} today={today} />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
