import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { ErrorNotice } from './Notice';
import { PillButton, type PillButtonProps } from './PillButton';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';

interface ConfirmationSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  onConfirm(): void;
  /** The server write that onConfirm starts. The sheet shows its progress and its failure. */
  mutation?: { isPending: boolean; error: Error | null };
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  variant = 'danger',
  onConfirm,
  mutation,
  children,
}: ConfirmationSheetProps): ReactElement {
  const confirmProps: PillButtonProps = { label: confirmLabel, variant, onPress: onConfirm };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      {mutation?.error && <ErrorNotice error={mutation.error} />}
      <View className="gap-3 pt-2">
        {mutation ? (
          <SubmitButton {...confirmProps} isLoading={mutation.isPending} offlineAction="continue" />
        ) : (
          <PillButton {...confirmProps} />
        )}
        <PillButton variant="secondary" label={cancelLabel} onPress={onClose} />
      </View>
    </Sheet>
  );
}
