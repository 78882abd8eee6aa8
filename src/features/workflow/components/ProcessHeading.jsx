import { isStepOverdue } from '@parafa/domain/processes';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { DetailHeading } from '../../../components/layout/DetailHeading';
import { LateBadge } from '../../../entities/processes/LateBadge';
import { ProcessStatusBadge } from '../../../entities/processes/ProcessStatusBadge';
import { useNow } from '../../../entities/records/useNow';

export function ProcessHeading({ process, step }) {
  const now = useNow();
  return (
    <DetailHeading title={process.title}>
      <View className="max-w-full">
        <Badge label={process.name} tone="accent" />
      </View>
      <ProcessStatusBadge process={process} />
      {step && isStepOverdue(step, now) && <LateBadge step={step} now={now} />}
    </DetailHeading>
  );
}
