import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '../../lib/haptics';
import { AppText } from './AppText';
import { CircleButton } from './CircleButton';
import { ListRow } from './ListRow';

interface StepperRowProps {
  /** A plural noun. The buttons are labelled "Fewer guests" and "More guests". */
  title: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  min,
  max,
  onChange,
}: StepperRowProps): ReactElement {
  function changeValue(nextValue: number): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  const stepper = (
    <View className="flex-row items-center">
      <CircleButton
        icon="remove"
        label={`Fewer ${title.toLowerCase()}`}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <AppText aria-live="polite" weight="bold" className="min-w-9 text-center">
        {value}
      </AppText>
      <CircleButton
        icon="add"
        label={`More ${title.toLowerCase()}`}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={stepper} />;
}
