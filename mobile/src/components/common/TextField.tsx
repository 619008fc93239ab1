import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTextInputTheme } from '../../hooks/useTextInputTheme';
import { usePalette } from '../../theme/PaletteProvider';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../theme/typography';
import { CircleButton } from './CircleButton';
import { FieldLayout, type FieldProps } from './FieldLayout';
import { IsInSheetContext } from './Sheet';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** An icon or a currency sign before the text. */
  leading?: ReactNode;
  inputRef?(input: TextInput | null | undefined): void;
  onBlur?(): void;
  /** Adds a clear button while the field has text. */
  onClear?(): void;
}

export function TextField({
  label,
  hint,
  error,
  className,
  leading,
  inputRef,
  onBlur,
  onClear,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const themeProps = useTextInputTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isTextRevealed, setIsTextRevealed] = useState(false);
  // A sheet rises above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const validBorderClassName = isFocused ? 'border-brand' : 'border-inputBorder';

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldLayout label={label} hint={hint} error={error} className={className}>
      <View
        className={clsx(
          'flex-row items-center rounded-field bg-surface',
          isFocused ? 'border-2' : 'border p-px',
          error ? 'border-danger' : validBorderClassName
        )}>
        {leading && <View className="-mr-2 pl-3.5">{leading}</View>}
        <Input
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isTextRevealed}
          {...themeProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: palette.text },
          ]}
        />
        {onClear && inputProps.value !== '' && (
          <CircleButton
            variant="plain"
            color="textMuted"
            icon="close-circle"
            label="Clear text"
            onPress={onClear}
          />
        )}
        {secureTextEntry && (
          <CircleButton
            variant="plain"
            color="textMuted"
            icon={isTextRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isTextRevealed ? 'Hide what you typed' : 'Show what you typed'}
            onPress={() => setIsTextRevealed(!isTextRevealed)}
          />
        )}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multilineInput: {
    minHeight: 120,
    maxHeight: 240,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
});
