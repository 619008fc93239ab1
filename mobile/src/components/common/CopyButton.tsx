import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { showErrorToast, showToast } from '../../lib/toasts';
import { CircleButton } from './CircleButton';

interface CopyButtonProps {
  /** Completes "Copy …" and "Copied the …": "account number". */
  name: string;
  text: string;
}

export function CopyButton({ name, text }: CopyButtonProps): ReactElement {
  function copyText(): void {
    setStringAsync(text).then(() => showToast('success', `Copied the ${name}.`), showErrorToast);
  }

  return (
    <CircleButton
      variant="plain"
      color="brand"
      icon="copy-outline"
      label={`Copy ${name}`}
      onPress={copyText}
    />
  );
}
