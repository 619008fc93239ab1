import type { ReactElement } from 'react';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { EmptyView, type EmptyViewProps } from './EmptyView';

/** Offers sign-in. The empty pending action makes sign-in return to this screen instead of Home. */
export function SignedOutView(props: Omit<EmptyViewProps, 'action'>): ReactElement {
  const runSignedIn = useSignInGuard();

  return (
    <EmptyView
      {...props}
      action={{ label: 'Sign in', onPress: () => runSignedIn(() => undefined) }}
    />
  );
}
