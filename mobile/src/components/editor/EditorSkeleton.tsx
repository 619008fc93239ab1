import type { ReactElement } from 'react';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../common/Skeletons';

export function EditorSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-6 w-3/5 rounded-full" />
      <SkeletonBlock className="h-3 w-4/5 rounded-full" />
      <SkeletonBlock className="h-11 rounded-field" />
      <SkeletonBlock className="h-80 rounded-sheet" />
      <SkeletonRow />
      <SkeletonRow />
      <SkeletonRow />
    </SkeletonGroup>
  );
}
