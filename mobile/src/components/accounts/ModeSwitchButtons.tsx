import type { User } from '@zaure/domain/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '../../lib/haptics';
import { setTargetMode } from '../../stores/modeTransitionStore';
import { useActiveMode, type AppMode } from '../../stores/preferencesStore';
import { PillButton } from '../common/PillButton';

function enterMode(mode: AppMode): void {
  playSelectionHaptic();
  setTargetMode(mode);
}

/** Owner mode is open to every user, since the owner role comes with the first listing. */
export function ModeSwitchButtons({ user }: { user: User }): ReactElement {
  const activeMode = useActiveMode();
  const modes: AppMode[] = user.roles.includes('admin')
    ? ['admin', 'tenant', 'owner']
    : ['tenant', 'owner'];

  return (
    <View className="gap-3">
      {modes
        .filter((mode) => mode !== activeMode)
        .map((mode, index) => (
          <PillButton
            key={mode}
            variant={index === 0 ? 'primary' : 'tint'}
            icon="swap-horizontal"
            label={`Switch to ${mode} mode`}
            onPress={() => enterMode(mode)}
          />
        ))}
    </View>
  );
}
