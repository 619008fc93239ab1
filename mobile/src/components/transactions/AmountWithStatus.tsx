import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../common/AppText';

interface AmountWithStatusProps {
  amountText: string;
  color?: ColorName;
  badge: ReactElement;
}

/** The trailing column of a transaction, payout or booking row. */
export function AmountWithStatus({
  amountText,
  color,
  badge,
}: AmountWithStatusProps): ReactElement {
  return (
    <View className="items-end gap-1">
      <AppText weight="bold" color={color}>
        {amountText}
      </AppText>
      {badge}
    </View>
  );
}
