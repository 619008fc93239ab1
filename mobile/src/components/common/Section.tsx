import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
