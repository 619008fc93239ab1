import { useEffect, type ReactElement } from 'react';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { useIsSignedIn } from '../../stores/sessionStore';
import { IntroductionPager } from './IntroductionPager';

function markIntroductionSeen(): void {
  updatePreferences({ hasSeenIntroduction: true });
}

/** Replaces only the tabs on first launch, so the screen that a link opens still appears on top. */
export function IntroductionLayout({ children }: { children: ReactElement }): ReactElement {
  const hasSeenIntroduction = usePreferencesStore((preferences) => preferences.hasSeenIntroduction);
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (isSignedIn) markIntroductionSeen();
  }, [isSignedIn]);

  if (hasSeenIntroduction || isSignedIn) return children;
  return <IntroductionPager onFinish={markIntroductionSeen} />;
}
