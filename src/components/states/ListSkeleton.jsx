import { SkeletonFrame } from './SkeletonFrame';
import { SkeletonRows } from './SkeletonRows';

export function ListSkeleton({ rowCount = 6 }) {
  return (
    <SkeletonFrame>
      <SkeletonRows rowCount={rowCount} />
    </SkeletonFrame>
  );
}
