import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PagedQuery } from '../../api/pagination';
import { useIsOnline } from '../../stores/connectionStore';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

/** Shown in place of the messages that are not loaded yet. */
export function OlderMessagesStatus({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const palette = usePalette();
  const isOnline = useIsOnline();

  if (isOnline && (query.isFetching || !query.isError)) {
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
      <AppText variant="small" color="textMuted" className="pt-2 text-center">
        {isOnline
          ? 'Earlier messages did not load.'
          : 'Earlier messages will load when you are back online.'}
      </AppText>
      {isOnline && (
        <TextButton
          icon="refresh"
          label="Try again"
          onPress={query.data ? query.fetchNextPage : query.refetch}
        />
      )}
    </>
  );
}
