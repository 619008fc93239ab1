import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** One line of a price breakdown or a receipt. A value that does not fit moves under its label. */
export function ValueRow({ label, value, isTotal = false }: ValueRowProps): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3">
      <AppText weight={isTotal ? 'bold' : 'medium'} className="max-w-full">
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'subheading' : 'body'}
        color={isTotal ? 'brand' : 'text'}
        className="max-w-full grow text-right">
        {value}
      </AppText>
    </View>
  );
}
