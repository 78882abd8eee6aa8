import { isAdmin } from '@parafa/domain/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Chip, ChipRow } from '../../../components/Chip';
import { RemovableChip } from '../../../components/RemovableChip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { selectAwaitingClaims } from '../../../entities/claims/claimSelectors';
import {
  selectAwaitingApprovals,
  selectAwaitingProcesses,
} from '../../../entities/processes/processSelectors';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { INBOX_VIEWS, listSegments } from '../inboxViews';

export function InboxSwitch({ viewName, onChange }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const selectProcesses =
    viewName === 'approvals' ? selectAwaitingApprovals : selectAwaitingProcesses;
  const awaitingCount = useSelector(
    state => selectProcesses(state).length + selectAwaitingClaims(state).length,
  );
  const options = listSegments(user).map(segment => ({
    value: segment,
    label: t(`workflow.inbox.view.${segment}`),
    count: segment === 'mine' ? awaitingCount : undefined,
  }));

  return (
    <View className="gap-3 px-4 pb-3">
      <SegmentedControl
        options={options}
        value={INBOX_VIEWS[viewName].segment}
        onChange={onChange}
      />
      {viewName === 'approvals' && (
        <RemovableChip
          label={t('workflow.inbox.approvalsOnly')}
          onRemove={() => onChange('mine')}
        />
      )}
      {INBOX_VIEWS[viewName].segment === 'team' && isAdmin(user) && (
        <ChipRow isWrapping>
          <Chip
            role="checkbox"
            label={t('workflow.inbox.wholeCompany')}
            isSelected={viewName === 'company'}
            onPress={() => onChange(viewName === 'company' ? 'team' : 'company')}
          />
        </ChipRow>
      )}
    </View>
  );
}
