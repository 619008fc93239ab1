import { formatNaira } from '@zaure/domain/money';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../common/Skeletons';

interface AmountHeadlineProps {
  amountKobo: number;
  caption: string;
  /** A badge or an icon above the amount. */
  children: ReactNode;
}

/** The top of a payout or a receipt. */
export function AmountHeadline({
  amountKobo,
  caption,
  children,
}: AmountHeadlineProps): ReactElement {
  return (
    <View accessible className="items-center py-1">
      {children}
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit className="mt-2">
        {formatNaira(amountKobo)}
      </AppText>
      <AppText variant="small" color="textMuted" className="text-center">
        {caption}
      </AppText>
    </View>
  );
}

export function AmountDetailsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-7 w-20 self-center rounded-full" />
      <SkeletonBlock className="h-10 w-48 self-center rounded-field" />
      <SkeletonBlock className="h-44 rounded-card" />
      <SkeletonRow />
    </SkeletonGroup>
  );
}
