import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { SHADOWS } from '../../theme/shadows';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { Icon } from '../common/Icon';
import { Skyline } from '../common/Skyline';
import type { Highlight, IntroductionPageContent } from './introductionPages';

interface HighlightPillProps {
  highlight: Highlight;
  className: string;
}

function HighlightPill({ highlight, className }: HighlightPillProps): ReactElement {
  return (
    <View
      style={SHADOWS.floating}
      className={clsx(
        'max-w-full flex-row items-center gap-2 rounded-full bg-white px-3.5 py-2.5',
        className
      )}>
      <Icon name={highlight.icon} size={18} color="successSolid" />
      <AppText variant="small" weight="extrabold" color="navy" className="shrink">
        {highlight.label}
      </AppText>
    </View>
  );
}

export function IntroductionPage({
  Artwork,
  title,
  message,
  highlights: [topHighlight, bottomHighlight],
}: IntroductionPageContent): ReactElement {
  const areHighlightsShown = !useIsShortWindow();

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-6 px-6 py-4">
      <BrandGradient
        direction="diagonal"
        className="grow justify-center gap-3 overflow-hidden rounded-hero p-4">
        <Skyline />
        {areHighlightsShown && <HighlightPill highlight={topHighlight} className="self-start" />}
        <View aria-hidden className="max-h-72 min-h-36 grow">
          <View className="absolute inset-0">
            <Artwork width="100%" height="100%" />
          </View>
        </View>
        {areHighlightsShown && <HighlightPill highlight={bottomHighlight} className="self-end" />}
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
