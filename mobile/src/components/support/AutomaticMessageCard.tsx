import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** Distinguishes a system message from an admin's reply. */
export function AutomaticMessageCard({ body }: { body: string }): ReactElement {
  return (
    <Card className="max-w-[80%] gap-0.5 px-3.5 py-2.5">
      <AppText variant="caption" weight="extrabold" color="brand">
        Automatic message
      </AppText>
      <AppText selectable>{body}</AppText>
    </Card>
  );
}
