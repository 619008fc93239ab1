import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** One line of a price breakdown or a receipt. */
export function ValueRow({ label, value, isTotal = false }: ValueRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center justify-between gap-4">
      <AppText weight={isTotal ? 'bold' : 'medium'} className="flex-1">
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'subheading' : 'body'}
        color={isTotal ? 'brand' : 'text'}
        className="max-w-[70%] text-right">
        {value}
      </AppText>
    </View>
  );
}
