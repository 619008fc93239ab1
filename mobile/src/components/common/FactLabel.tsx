import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** One small fact on a card, after its icon. */
export function FactLabel({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={16} color="textMuted" />
      <AppText variant="small" color="textMuted" numberOfLines={1} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
