import { useNavigation } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

interface RefetchableQuery {
  isEnabled: boolean;
  refetch(options?: RefetchOptions): Promise<unknown>;
}

/** Refetches when the user returns to the screen, since a socket event can be lost. */
export function useRefetchOnFocus({ isEnabled, refetch }: RefetchableQuery): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!isEnabled) return;
    return navigation.addListener('focus', () => void refetch({ cancelRefetch: false }));
  }, [navigation, isEnabled, refetch]);
}
