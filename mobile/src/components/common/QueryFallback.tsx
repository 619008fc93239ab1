import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getLoadErrorMessage, hasErrorCode } from '../../lib/errors';
import { EmptyView } from './EmptyView';
import { SignedOutView } from './SignedOutView';

interface QueryFallbackProps {
  query: { error: Error | null; isPaused: boolean; refetch(): Promise<unknown> };
  skeleton: ReactElement;
}

/** What a screen shows while its query has no data: loading, offline, signed out or an error. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const navigation = useNavigation();

  if (query.isPaused) {
    return (
      <EmptyView
        icon="cloud-offline"
        title="No connection"
        message="This will load as soon as you are back online."
      />
    );
  }
  if (!query.error) return skeleton;

  const message = getLoadErrorMessage(query.error);
  if (hasErrorCode(query.error, 'unauthenticated')) {
    return (
      <SignedOutView
        icon="lock-closed"
        title="Sign in to see this"
        message="This page belongs to a Zaure account."
      />
    );
  }
  if (hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'forbidden')) {
    const openHome = (): void => navigation.navigate('Tabs', undefined, { pop: true });
    return (
      <EmptyView
        icon="compass"
        title="Not available"
        message={message}
        action={{ label: 'Go home', onPress: openHome }}
      />
    );
  }
  return (
    <EmptyView
      icon="alert-circle"
      title="This did not load"
      message={message}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
