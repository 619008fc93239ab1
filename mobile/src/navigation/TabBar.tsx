import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { CountBadge } from '../components/common/CountBadge';
import { usePalette } from '../theme/PaletteProvider';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const palette = usePalette();

  return (
    <View
      role="tablist"
      style={{ paddingBottom: insets.bottom }}
      className="flex-row border-t border-border bg-surface px-1">
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge,
        } = descriptors[route.key]?.options ?? {};
        const unreadCount = Number(tabBarBadge ?? 0);
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'textMuted';

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={unreadCount > 0 ? `${title}, ${unreadCount} unread` : title}
            aria-selected={isSelected}
            onPress={selectTab}
            className="h-14 min-w-12 flex-auto items-center justify-center gap-0.5 pt-1 active:opacity-60">
            <View className="h-6">
              {tabBarIcon?.({ focused: isSelected, color: palette[color], size: 24 })}
              <CountBadge count={unreadCount} className="absolute -top-1.5 left-3.5" />
            </View>
            <AppText
              variant="caption"
              weight="bold"
              color={color}
              maxFontSizeMultiplier={1.1}
              className="min-w-12 text-center">
              {title}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
