import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { ProcessStatusBadge } from '../../../entities/processes/ProcessStatusBadge';

export function ProcessHeading({ process }) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-1.5">
        <View className="max-w-full">
          <Badge label={process.name} tone="accent" />
        </View>
        <ProcessStatusBadge process={process} />
      </View>
      <Text variant="title" role="heading" selectable>
        {process.title}
      </Text>
    </View>
  );
}
