import type { DisplayedPrice } from '@zaure/domain/displayedPrice';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { PillButton, type PillButtonProps } from '../common/PillButton';

interface PriceBarProps {
  price: DisplayedPrice;
  action: PillButtonProps;
  secondaryAction?: ReactElement;
}

/** The buttons wrap under an amount that is too wide to share their line. */
export function PriceBar({ price, action, secondaryAction }: PriceBarProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="grow">
        <AppText variant="heading" color="brand">
          {formatNaira(price.totalKobo)}
        </AppText>
        <AppText variant="caption" color="textMuted" className="max-w-[168px]">
          {price.periodLabel}, with&nbsp;fees
        </AppText>
      </View>
      <View className="grow flex-row items-center gap-2">
        {secondaryAction}
        <PillButton {...action} className="grow" />
      </View>
    </View>
  );
}
