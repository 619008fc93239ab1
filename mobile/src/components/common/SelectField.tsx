import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText } from './AppText';
import { FieldLayout, type FieldProps } from './FieldLayout';
import { DisclosureIcon, Icon, type IconName } from './Icon';

interface SelectFieldProps extends FieldProps {
  icon: IconName;
  valueText: string | undefined;
  placeholder: string;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or a picker. */
export function SelectField({
  icon,
  valueText,
  placeholder,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const text = valueText ?? placeholder;

  return (
    <FieldLayout {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        onPress={() => onPress()}
        className={clsx(
          'min-h-[52px] flex-row items-center gap-2.5 rounded-field border bg-surface px-4 py-2 active:opacity-70',
          fieldProps.error ? 'border-danger' : 'border-inputBorder'
        )}>
        <Icon name={icon} size={20} color="brand" />
        <AppText color={valueText ? 'text' : 'textMuted'} className="flex-1">
          {text}
        </AppText>
        <DisclosureIcon />
      </Pressable>
    </FieldLayout>
  );
}
