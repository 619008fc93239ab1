import type { Stay } from '@zaure/domain/stays';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { StayChoice } from '../../hooks/useStayChoice';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { DatesTakenNotice } from './DatesTakenNotice';
import { StayPicker } from './StayPicker';

interface StaySheetProps {
  isOpen: boolean;
  onClose(): void;
  choice: StayChoice;
  confirmLabel: string;
  onConfirm(stay: Stay): void;
}

export function StaySheet({
  isOpen,
  onClose,
  choice,
  confirmLabel,
  onConfirm,
}: StaySheetProps): ReactElement {
  const isShortWindow = useIsShortWindow();

  function confirmStay(): void {
    onClose();
    if (choice.stay) onConfirm(choice.stay);
  }

  const confirmButton = (
    <PillButton label={confirmLabel} isDisabled={!choice.stay} onPress={confirmStay} />
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Choose your dates"
      isFullHeight={isShortWindow}
      footer={isShortWindow && confirmButton}>
      <View className={clsx(isShortWindow && 'pt-2')}>
        <StayPicker choice={choice} />
      </View>
      {choice.isTaken && <DatesTakenNotice />}
      {!isShortWindow && confirmButton}
    </Sheet>
  );
}
