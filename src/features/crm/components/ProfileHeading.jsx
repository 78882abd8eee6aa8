import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { PendingBadge } from '../../../components/PendingBadge';
import { Text } from '../../../components/Text';

/** The top of a company's or a contact's detail. Empty `lines` are skipped. */
export function ProfileHeading({ record, lines }) {
  return (
    <View className="flex-row items-start gap-3">
      <Avatar name={record.name} size="extraLarge" />
      <View className="flex-1 items-start gap-0.5 self-center">
        <Text variant="title" role="heading" selectable>
          {record.name}
        </Text>
        {lines.filter(Boolean).map(line => (
          <Text key={line} variant="small" color="muted" selectable>
            {line}
          </Text>
        ))}
        {record.isPending && <PendingBadge />}
      </View>
    </View>
  );
}
