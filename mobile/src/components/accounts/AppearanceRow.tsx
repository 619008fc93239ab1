import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { MenuRow } from '../common/Menu';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';

const APPEARANCE_OPTIONS = [
  { appearance: 'system', title: 'Same as my phone', icon: 'phone-portrait-outline' },
  { appearance: 'light', title: 'Light', icon: 'sunny-outline' },
  { appearance: 'dark', title: 'Dark', icon: 'moon-outline' },
] as const;

export function AppearanceRow(): ReactElement {
  const selectedAppearance = usePreferencesStore((preferences) => preferences.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuRow icon="moon-outline" title="Appearance" onPress={() => setIsSheetOpen(true)} />
      <Sheet title="Appearance" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" aria-label="Appearance" className="gap-3">
          {APPEARANCE_OPTIONS.map(({ appearance, title, icon }) => (
            <OptionRow
              key={appearance}
              title={title}
              icon={icon}
              isSelected={appearance === selectedAppearance}
              onSelect={() => updatePreferences({ appearance })}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
