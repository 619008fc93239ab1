import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MAP_CREDIT } from '../../lib/mapAssets';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';

/** The short credit in the map's bottom left corner, which opens the full one. */
export function MapAttribution({ bottomOffset }: { bottomOffset: number }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Map data credits"
        onPress={() => setIsSheetOpen(true)}
        style={{ bottom: bottomOffset }}
        className="absolute left-0 min-h-11 justify-end p-2 active:opacity-60">
        <View className="flex-row items-center gap-1 rounded-full bg-surface py-0.5 pl-1 pr-2">
          <Icon name="information-circle-outline" size={14} color="textMuted" />
          <AppText variant="caption" color="textMuted">
            Map data
          </AppText>
        </View>
      </Pressable>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="About this map">
        <AppText color="textMuted">{MAP_CREDIT}</AppText>
      </Sheet>
    </>
  );
}
