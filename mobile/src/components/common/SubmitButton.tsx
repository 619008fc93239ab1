import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../stores/connectionStore';
import { OfflineHint } from './OfflineHint';
import { PillButton, type PillButtonProps } from './PillButton';

interface SubmitButtonProps extends PillButtonProps {
  /** Completes "Connect to the internet to …": "pay", "sign in". */
  offlineAction: string;
}

/** A button that writes to the server. Offline it is disabled and says why. */
export function SubmitButton({
  offlineAction,
  isDisabled,
  className,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <View className={clsx('gap-2', className)}>
      <PillButton {...buttonProps} isDisabled={isDisabled || !isOnline} />
      <OfflineHint action={offlineAction} />
    </View>
  );
}
