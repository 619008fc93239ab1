import type { Stay } from '@zaure/domain/stays';
import type { ReactElement } from 'react';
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
  function confirmStay(): void {
    onClose();
    if (choice.stay) onConfirm(choice.stay);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Choose your dates">
      <StayPicker choice={choice} />
      {choice.isTaken && <DatesTakenNotice />}
      <PillButton label={confirmLabel} isDisabled={!choice.stay} onPress={confirmStay} />
    </Sheet>
  );
}
