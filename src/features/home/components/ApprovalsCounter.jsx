import { getActiveStep, isStepOverdue } from '@parafa/domain/processes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CounterTile } from '../../../components/CounterTile';
import { selectAwaitingClaims } from '../../../entities/claims/claimSelectors';
import { selectAwaitingApprovals } from '../../../entities/processes/processSelectors';
import { useNow } from '../../../entities/records/useNow';

export function ApprovalsCounter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const processes = useSelector(selectAwaitingApprovals);
  const claims = useSelector(selectAwaitingClaims);
  const now = useNow();

  return (
    <CounterTile
      label={t('home.counter.approvals')}
      count={processes.length + claims.length}
      lateCount={processes.filter(process => isStepOverdue(getActiveStep(process), now)).length}
      icon="git-branch-outline"
      tone="accent"
      onPress={() => navigation.navigate('Workflow', { view: 'approvals' })}
    />
  );
}
