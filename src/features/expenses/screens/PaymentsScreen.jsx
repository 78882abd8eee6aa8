import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { Notice } from '../../../components/Notice';
import { EmptyState } from '../../../components/states/EmptyState';
import { CLAIM_LIST } from '../../../entities/claims/claimList';
import { selectPayableClaims } from '../../../entities/claims/claimSelectors';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { useRecordList } from '../../../entities/records/useRecordList';
import { USER_LIST } from '../../../entities/users/userList';
import { groupByClaimant } from '../claimGroups';
import { PaymentActionBar } from '../components/PaymentActionBar';
import { PaymentRow } from '../components/PaymentRow';
import { PaymentsHero } from '../components/PaymentsHero';
import { usePaymentSelection } from '../hooks/usePaymentSelection';

/** The cache holds every approved claim that the user may read. */
const APPROVED_CLAIMS = { filter: claim => claim.status === 'approved', params: null };

export function PaymentsScreen() {
  const { t } = useTranslation();
  const list = useRecordList(CLAIM_LIST, APPROVED_CLAIMS);
  const claims = useSelector(selectPayableClaims);
  const hasOwnClaims = list.records.length > claims.length;
  const { records: users } = useRecordList(USER_LIST, { params: null });
  const sections = useMemo(() => groupByClaimant(claims, users), [claims, users]);
  const { selectedClaims, isSelected, toggleClaims } = usePaymentSelection(claims);
  const hasClaims = claims.length > 0;
  const renderItem = useCallback(
    ({ item }) => <PaymentRow item={item} isSelected={isSelected} toggleClaims={toggleClaims} />,
    [isSelected, toggleClaims],
  );

  const selectAllButton = hasClaims && (
    <IconButton
      icon={isSelected(claims) ? 'close' : 'checkmark-done'}
      label={t(
        isSelected(claims) ? 'expenses.payments.clearSelection' : 'expenses.payments.selectAll',
      )}
      onPress={() => toggleClaims(claims)}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('expenses.payments.title')} actions={selectAllButton} />
      <GroupedList
        sections={sections}
        renderItem={renderItem}
        header={hasClaims && <PaymentsHero claims={claims} claimantCount={sections.length} />}
        footer={hasOwnClaims && <Notice tone="info" message={t('finance.ownClaims')} />}
        empty={
          <ListPlaceholder list={list}>
            <EmptyState
              icon="cash-outline"
              tone="success"
              title={t('expenses.payments.empty.title')}
              message={t('expenses.payments.empty.message')}
            />
          </ListPlaceholder>
        }
        onRefresh={list.refresh}
      />
      <PaymentActionBar claims={selectedClaims} isVisible={hasClaims} />
    </Screen>
  );
}
