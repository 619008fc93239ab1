import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { GradientIcon, Icon } from '../common/Icon';
import { Skyline } from '../common/Skyline';
import type { IntroductionPageContent } from './introductionPages';

export function IntroductionPage({
  icon,
  title,
  message,
  highlights,
}: IntroductionPageContent): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-6 px-6 py-4">
      <BrandGradient
        direction="diagonal"
        className="grow justify-center overflow-hidden rounded-hero p-4">
        <Skyline />
        <View className="max-h-64 min-h-48 grow items-center justify-center">
          <View
            style={[SHADOWS.floating, { transform: [{ rotate: '-6deg' }] }]}
            className="h-36 w-36 items-center justify-center rounded-[40px] bg-white">
            <GradientIcon name={icon} size={76} />
          </View>
          {highlights.map((highlight, index) => (
            <View
              key={highlight.label}
              style={SHADOWS.floating}
              className={clsx(
                'absolute max-w-full flex-row items-center gap-2 rounded-full bg-white px-3.5 py-2.5',
                index === 0 ? 'left-0 top-0' : 'bottom-0 right-0'
              )}>
              <Icon name={highlight.icon} size={18} color="successSolid" />
              <AppText variant="small" weight="extrabold" color="navy" className="shrink">
                {highlight.label}
              </AppText>
            </View>
          ))}
        </View>
      </BrandGradient>
      <View className="min-h-[104px] gap-2">
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      </View>
    </ScrollView>
  );
}
