import type { ReactElement } from 'react';
import { INPUT_STEPS } from '../../lib/editorSteps';
import { Card } from '../common/Card';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../common/Skeletons';

export function EditorSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-6 w-3/5 rounded-full" />
      <SkeletonBlock className="h-3 w-4/5 rounded-full" />
      <SkeletonBlock className="h-11 rounded-field" />
      <Card className="gap-6 p-4">
        {INPUT_STEPS.map((step) => (
          <SkeletonRow key={step} />
        ))}
      </Card>
      <SkeletonBlock className="h-80 rounded-sheet" />
    </SkeletonGroup>
  );
}
