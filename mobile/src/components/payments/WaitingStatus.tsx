import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../theme/PaletteProvider';
import { ListRow } from '../common/ListRow';

export function WaitingStatus({ title }: { title: string }): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle="It is safe to leave the app."
      leading={<ActivityIndicator aria-label="Waiting" color={usePalette().brand} />}
      className="rounded-card bg-brandTint px-4 py-3"
    />
  );
}
