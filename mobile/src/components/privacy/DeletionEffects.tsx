import { DELETION_EFFECTS } from '@zaure/domain/privacy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';

const EFFECTS = [
  { ...DELETION_EFFECTS.hidden, icon: 'eye-off-outline', tone: 'brand' },
  { ...DELETION_EFFECTS.erased, icon: 'trash-outline', tone: 'danger' },
  { ...DELETION_EFFECTS.cancelled, icon: 'calendar-outline', tone: 'warning' },
  { ...DELETION_EFFECTS.retained, icon: 'receipt-outline', tone: 'success' },
] as const;

export function DeletionEffects(): ReactElement {
  return (
    <View className="gap-4 py-1">
      {EFFECTS.map(({ title, description, icon, tone }) => (
        <View key={title} accessible className="flex-row gap-3">
          <IconCircle icon={icon} tone={tone} />
          <View className="flex-1">
            <AppText weight="bold">{title}</AppText>
            <AppText variant="small" color="textMuted">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
