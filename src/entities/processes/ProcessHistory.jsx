import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { ProcessStatusBadge } from './ProcessStatusBadge';
import { ProcessTimeline } from './ProcessTimeline';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getRecordRoute } from '../records/recordRoutes';

function ProcessLink({ process }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(...getRecordRoute('process', process.id))}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <Text variant="bodyStrong" className="flex-1">
        {process.name}
      </Text>
      <ProcessStatusBadge process={process} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
}

/** The timelines of a target's `processes`, as `useTargetProcesses` orders them. */
export function ProcessHistory({ processes }) {
  return processes.map(process => (
    <View key={process.id} className="-mt-2">
      <ProcessLink process={process} />
      <ProcessTimeline process={process} />
    </View>
  ));
}
