import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../stores/sessionStore';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { Skyline } from '../common/Skyline';

/** Continues the gradient of StackHeader. The card after it overlaps its bottom edge. */
export function HelpHero(): ReactElement {
  const user = useCurrentUser();

  return (
    <BrandGradient className="gap-1 overflow-hidden rounded-b-hero px-6 pb-28 pt-3">
      <Skyline />
      <AppText role="heading" variant="title" color="navy">
        {user ? `How can we help, ${getFirstName(user.displayName)}?` : 'How can we help?'}
      </AppText>
      <AppText weight="semibold" color="navy">
        Write to us at any hour, on any day.
      </AppText>
    </BrandGradient>
  );
}
