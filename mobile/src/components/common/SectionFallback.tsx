import type { ReactElement } from 'react';
import { getLoadErrorMessage } from '../../lib/errors';
import { Card } from './Card';
import { IconCard } from './IconCard';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { PillButton } from './PillButton';

interface SectionFallbackProps {
  query: { error: Error | null; isPaused: boolean; refetch(): Promise<unknown> };
  /** Completes "… did not load": "Reviews". */
  subject: string;
  skeleton: ReactElement;
}

/** A QueryFallback for one part of a screen. It takes the height of a card. */
export function SectionFallback({ query, subject, skeleton }: SectionFallbackProps): ReactElement {
  if (query.isPaused) {
    return (
      <IconCard
        icon="cloud-offline-outline"
        tone="neutral"
        title="No connection"
        subtitle={`${subject} will load when you are back online.`}
      />
    );
  }
  if (!query.error) return skeleton;

  return (
    <Card className="gap-3 p-3.5">
      <ListRow
        title={`${subject} did not load`}
        subtitle={getLoadErrorMessage(query.error)}
        leading={<IconCircle icon="alert-circle-outline" tone="neutral" />}
      />
      <PillButton isCompact variant="tint" label="Try again" onPress={query.refetch} />
    </Card>
  );
}
