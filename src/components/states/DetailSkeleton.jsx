import { View } from 'react-native';

import { SkeletonFrame } from './SkeletonFrame';
import { SkeletonRows } from './SkeletonRows';

export function DetailSkeleton() {
  return (
    <SkeletonFrame>
      <View className="h-[22px] w-2/5 rounded-full bg-neutral-soft" />
      <View className="h-6 w-4/5 rounded-full bg-neutral-soft" />
      <View className="h-32 rounded-hero bg-neutral-soft" />
      <SkeletonRows rowCount={3} />
    </SkeletonFrame>
  );
}
