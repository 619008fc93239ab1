import type { ReactElement } from 'react';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { EmptyView, type EmptyViewProps } from './EmptyView';

/** Says what a screen is for and offers sign-in, which returns to the same screen. */
export function SignedOutView(props: Omit<EmptyViewProps, 'action'>): ReactElement {
  const runSignedIn = useSignInGuard();

  return (
    <EmptyView
      {...props}
      action={{
        label: 'Sign in',
        className: 'min-w-44',
        onPress: () => runSignedIn(() => undefined),
      }}
    />
  );
}
