import { formatNaira, parseAmount } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatAmountText, groupAmountText } from '../../lib/amountText';
import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';

const MAX_TEXT_LENGTH = 24;

// A numeric keypad has no "k" or "m". These keyboards show the digits and offer letters too.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

interface AmountFieldProps extends TextFieldProps {
  /** The text as typed. parseAmount converts it to kobo. */
  value: string;
  onChangeText(text: string): void;
}

/** A naira amount. It groups digits while typing, and writes "1.5m" out in full on blur. */
export function AmountField({
  value,
  hint,
  onChangeText,
  onBlur,
  ...fieldProps
}: AmountFieldProps): ReactElement {
  const amountKobo = parseAmount(value);
  const isAbbreviated = amountKobo !== undefined && /[a-z]\s*$/i.test(value);

  function handleBlur(): void {
    const fullText = amountKobo === undefined ? value : formatAmountText(amountKobo);
    if (fullText !== value) onChangeText(fullText);
    onBlur?.();
  }

  return (
    <TextField
      {...fieldProps}
      value={value}
      hint={isAbbreviated ? formatNaira(amountKobo) : hint}
      leading={<AppText weight="bold">₦</AppText>}
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
      onChangeText={(text) => onChangeText(groupAmountText(value, text))}
      onBlur={handleBlur}
    />
  );
}
