import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PagedQuery } from '../../api/pagination';
import { useIsOnline } from '../../stores/connectionStore';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

function StatusText({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="small" color="textMuted" className="pt-2 text-center">
      {children}
    </AppText>
  );
}

/** Shown above the oldest loaded message while the conversation has earlier ones. */
export function OlderMessagesStatus({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const palette = usePalette();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <StatusText>Earlier messages will load when you are back online.</StatusText>;
  }
  if (query.isFetching) {
    return (
      <ActivityIndicator
        aria-label="Loading earlier messages"
        color={palette.brand}
        className="py-3"
      />
    );
  }
  return (
    <>
      {query.isError && <StatusText>Earlier messages did not load.</StatusText>}
      <TextButton
        icon="refresh"
        label={query.isError ? 'Try again' : 'Load earlier messages'}
        onPress={query.data ? query.fetchNextPage : query.refetch}
      />
    </>
  );
}
