import type { ReactElement } from 'react';
import { Card } from './Card';
import { IconCircle, type IconCircleProps } from './IconCircle';
import { ListRow, type ListRowProps } from './ListRow';

type IconCardProps = IconCircleProps &
  Pick<ListRowProps, 'title' | 'subtitle' | 'trailing' | 'onPress'>;

/** A card of one row with a tinted icon. */
export function IconCard({ icon, tone, ...rowProps }: IconCardProps): ReactElement {
  return (
    <Card>
      <ListRow
        {...rowProps}
        leading={<IconCircle icon={icon} tone={tone} />}
        className="px-3.5 py-3"
      />
    </Card>
  );
}
