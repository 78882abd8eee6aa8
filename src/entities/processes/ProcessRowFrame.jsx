import { isStepOverdue } from '@parafa/domain/processes';
import { useNavigation } from '@react-navigation/native';

import { LateBadge } from './LateBadge';
import { getConfirmedStep } from './processState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/list/ListRow';

const OVERDUE_APPEARANCE = { icon: 'alarm-outline', tone: 'overdue' };

/** A row that opens the process. While its step is overdue, red replaces `appearance` and `badge`. */
export function ProcessRowFrame({ process, now, appearance, badge, ...rowProps }) {
  const navigation = useNavigation();
  const step = getConfirmedStep(process);
  const isOverdue = step !== undefined && isStepOverdue(step, now);

  return (
    <ListRow
      {...rowProps}
      leading={<IconTile {...(isOverdue ? OVERDUE_APPEARANCE : appearance)} />}
      badge={isOverdue ? <LateBadge step={step} now={now} /> : badge}
      onPress={() => navigation.navigate('ProcessDetail', { id: process.id })}
    />
  );
}
