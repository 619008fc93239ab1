import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

/** A card of rows with a divider between each pair. */
export function Menu({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="px-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface MenuRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing' | 'onPress'> {
  icon: IconName;
  isDestructive?: boolean;
}

export function MenuRow({ icon, isDestructive = false, ...rowProps }: MenuRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<Icon name={icon} color={isDestructive ? 'danger' : 'brand'} />}
      className="py-3.5"
    />
  );
}
