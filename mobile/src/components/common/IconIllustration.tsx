import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { BrandGradient } from './BrandGradient';
import { GradientIcon, type IconName } from './Icon';

export function IconIllustration({ icon }: { icon: IconName }): ReactElement {
  return (
    <View aria-hidden className="h-40 w-40 items-center justify-center rounded-full bg-brandTint">
      <View
        style={[SHADOWS.card, { transform: [{ rotate: '-6deg' }] }]}
        className="h-[84px] w-[84px] items-center justify-center rounded-sheet border border-border bg-surface">
        <GradientIcon name={icon} size={46} />
      </View>
      <View
        style={SHADOWS.card}
        className="absolute -left-5 top-2.5 flex-row items-center gap-2 rounded-[10px] border border-border bg-surface p-2.5">
        <BrandGradient className="h-3 w-3 rounded-full" />
        <View className="gap-1">
          <BrandGradient className="h-1 w-10 rounded-full" />
          <View className="h-1 w-6 rounded-full bg-border" />
        </View>
      </View>
    </View>
  );
}
