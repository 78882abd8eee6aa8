import { isStepOverdue } from '@parafa/domain/processes';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { LateBadge } from '../../../entities/processes/LateBadge';
import { ProcessStatusBadge } from '../../../entities/processes/ProcessStatusBadge';
import { useNow } from '../../../entities/records/useNow';

export function ProcessHeading({ process, step }) {
  const now = useNow();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-1.5">
        <View className="max-w-full">
          <Badge label={process.name} tone="accent" />
        </View>
        <ProcessStatusBadge process={process} />
        {step && isStepOverdue(step, now) && <LateBadge step={step} now={now} />}
      </View>
      <Text variant="title" role="heading" selectable>
        {process.title}
      </Text>
    </View>
  );
}
