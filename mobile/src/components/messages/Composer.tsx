import { MAX_MESSAGE_LENGTH } from '@zaure/domain/messages';
import { formatCount } from '@zaure/domain/text';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTextInputTheme } from '../../hooks/useTextInputTheme';
import { playSelectionHaptic } from '../../lib/haptics';
import { usePalette } from '../../theme/PaletteProvider';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { Icon } from '../common/Icon';
import { KeyboardSpacer } from './KeyboardSpacer';

const COUNTER_THRESHOLD = 200;
const INPUT_VERTICAL_PADDING = 13;

interface ComposerProps {
  value: string;
  onChangeText(text: string): void;
  /** Receives the trimmed text. The caller clears `value`. */
  onSend(body: string): void;
  maxLength?: number;
  /** Shows progress and ignores presses, for a caller that waits for the server. */
  isSending?: boolean;
  isSendDisabled?: boolean;
}

// TextInput's own maxLength would cut pasted text without saying so.
function LengthCounter({ remainingCount }: { remainingCount: number }): ReactElement | null {
  if (remainingCount > COUNTER_THRESHOLD) return null;
  const isTooLong = remainingCount < 0;
  const countText = formatCount(Math.abs(remainingCount), 'character');

  return (
    <AppText
      role={isTooLong ? 'alert' : undefined}
      variant="caption"
      color={isTooLong ? 'danger' : 'textMuted'}
      className="px-5 pt-2">
      {isTooLong ? `Too long to send. Remove ${countText}.` : `${countText} left`}
    </AppText>
  );
}

function useSingleLineHeight(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return TEXT_VARIANTS.body.lineHeight * fontScale + 2 * INPUT_VERTICAL_PADDING;
}

/** The last child of a chat screen. It stays above the keyboard and the system navigation bar. */
export function Composer({
  value,
  onChangeText,
  onSend,
  maxLength = MAX_MESSAGE_LENGTH,
  isSending = false,
  isSendDisabled = false,
}: ComposerProps): ReactElement {
  const palette = usePalette();
  const themeProps = useTextInputTheme();
  const singleLineHeight = useSingleLineHeight();
  const body = value.trim();
  const isBlocked = isSendDisabled || body.length > maxLength;

  function handleSend(): void {
    playSelectionHaptic();
    onSend(body);
  }

  return (
    <View className="border-t border-border bg-surface">
      <LengthCounter remainingCount={maxLength - body.length} />
      <View className="flex-row items-end gap-2 px-4 py-2.5">
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          value={value}
          onChangeText={onChangeText}
          {...themeProps}
          style={[
            styles.input,
            { color: palette.text, backgroundColor: palette.surfaceSubtle },
            // iOS measures the previous text when `value` is cleared, so the input would stay tall.
            value === '' && { height: singleLineHeight },
          ]}
        />
        <Pressable
          role="button"
          aria-label="Send"
          aria-busy={isSending}
          disabled={body === '' || isBlocked || isSending}
          onPress={handleSend}
          className={clsx('active:opacity-70', isBlocked && 'opacity-40')}>
          <BrandGradient className="h-12 w-12 items-center justify-center rounded-full">
            {isSending ? (
              <ActivityIndicator color={palette.navy} />
            ) : (
              <Icon name="arrow-up" color="navy" />
            )}
          </BrandGradient>
        </Pressable>
      </View>
      <KeyboardSpacer />
    </View>
  );
}

const styles = StyleSheet.create({
  // The input grows with its text to five lines, and then scrolls.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 136,
    borderRadius: 24,
    paddingHorizontal: 18,
    paddingTop: INPUT_VERTICAL_PADDING,
    paddingBottom: INPUT_VERTICAL_PADDING,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
