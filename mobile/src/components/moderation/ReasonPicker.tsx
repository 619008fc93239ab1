import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionRow';
import { TextButton } from '../common/TextButton';

interface ReasonPickerProps<Reason extends string> {
  label: string;
  reasons: readonly Reason[];
  reasonLabels: Record<Reason, string>;
  selectedReason: Reason | null;
  onChange(reason: Reason | null): void;
}

/** Collapses to the selected reason, so that the rest of its sheet fits a small phone. */
export function ReasonPicker<Reason extends string>({
  label,
  reasons,
  reasonLabels,
  selectedReason,
  onChange,
}: ReasonPickerProps<Reason>): ReactElement {
  const visibleReasons = selectedReason ? [selectedReason] : reasons;

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <AppText variant="small" weight="bold" className="flex-1">
          {label}
        </AppText>
        {selectedReason && (
          <TextButton
            label="Change"
            accessibilityLabel="Change the reason"
            onPress={() => onChange(null)}
            className="-my-3"
          />
        )}
      </View>
      <View role="radiogroup" aria-label={label} className="gap-2">
        {visibleReasons.map((reason) => (
          <OptionRow
            key={reason}
            title={reasonLabels[reason]}
            isSelected={reason === selectedReason}
            onSelect={() => onChange(reason)}
          />
        ))}
      </View>
    </View>
  );
}
