import { View } from 'react-native';

import { RowFrame } from '../list/RowFrame';
import { RowGroup } from '../list/RowGroup';

export function SkeletonRows({ rowCount }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowFrame key={index}>
          <View className="h-10 w-10 rounded-input bg-neutral-soft" />
          <View className="flex-1 gap-2">
            <View
              className={`h-3.5 rounded-full bg-neutral-soft ${index % 2 === 0 ? 'w-3/4' : 'w-3/5'}`}
            />
            <View className="h-3 w-2/5 rounded-full bg-neutral-soft" />
          </View>
        </RowFrame>
      ))}
    </RowGroup>
  );
}
