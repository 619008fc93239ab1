import type { PublicUser } from '@zaure/domain/accounts';
import { formatLagosTime } from '@zaure/domain/calendarDates';
import type { ReactElement } from 'react';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';

export function OwnerRow({ owner }: { owner: PublicUser }): ReactElement {
  return (
    <ListRow
      title={`Listed by ${owner.displayName}`}
      subtitle={`On Zaure since ${formatLagosTime(owner.createdAt, 'YYYY')}`}
      leading={<Avatar user={owner} />}
    />
  );
}
