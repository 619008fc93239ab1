import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

interface PromptLinkProps {
  prompt: string;
  label: string;
  onPress(): void;
}

/** "New to Zaure? Create an account", where only the label is a button. */
export function PromptLink({ prompt, label, onPress }: PromptLinkProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1">
      <AppText variant="small" color="textMuted">
        {prompt}
      </AppText>
      <TextButton label={label} onPress={onPress} />
    </View>
  );
}
