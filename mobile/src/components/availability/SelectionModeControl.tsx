import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../stores/connectionStore';
import { Notice } from '../common/Notice';
import { SegmentedControl } from '../common/SegmentedControl';

const SELECTION_MODES = ['day', 'range'] as const;
export type SelectionMode = (typeof SELECTION_MODES)[number];

const MODE_LABELS = { day: 'One day', range: 'Several days' };
const MODE_HINTS = {
  day: 'Tap a day to block or unblock it. Tenants see the change at once.',
  range: 'Tap the first day and then the last. You can change month in between.',
};

interface SelectionModeControlProps {
  mode: SelectionMode;
  onChange(mode: SelectionMode): void;
}

/** Chooses what a tap on a day does. Offline it says why a tap does nothing. */
export function SelectionModeControl({ mode, onChange }: SelectionModeControlProps): ReactElement {
  if (!useIsOnline()) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message="Connect to the internet to change your calendar."
      />
    );
  }
  return (
    <View className="gap-2">
      <SegmentedControl
        label="Days to change"
        options={SELECTION_MODES}
        optionLabels={MODE_LABELS}
        value={mode}
        onChange={onChange}
      />
      <Notice icon="hand-left-outline" message={MODE_HINTS[mode]} />
    </View>
  );
}
