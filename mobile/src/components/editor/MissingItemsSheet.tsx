import type { ReactElement } from 'react';
import type { ListingForm } from '../../hooks/useListingForm';
import { getFieldStep, type InputStep } from '../../lib/editorSteps';
import { AppText } from '../common/AppText';
import { Menu, MenuRow } from '../common/Menu';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { STEP_DISPLAY } from './stepDisplay';

interface MissingItemsSheetProps {
  form: ListingForm;
  isOpen: boolean;
  onClose(): void;
  onOpenStep(step: InputStep): void;
}

export function MissingItemsSheet({
  form,
  isOpen,
  onClose,
  onOpenStep,
}: MissingItemsSheetProps): ReactElement {
  function openInvalidStep(step: InputStep): void {
    onClose();
    form.validateStep(step);
    onOpenStep(step);
  }

  // The list empties when the last required upload finishes while the sheet is open.
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Almost there">
      {form.submissionErrors.length === 0 ? (
        <Notice tone="success" message="Everything is ready now. You can submit." />
      ) : (
        <>
          <AppText color="textMuted">Here is what your listing still needs.</AppText>
          <Menu>
            {form.submissionErrors.map(({ field, message }) => (
              <MenuRow
                key={field}
                icon={STEP_DISPLAY[getFieldStep(field)].icon}
                title={message}
                onPress={() => openInvalidStep(getFieldStep(field))}
              />
            ))}
          </Menu>
        </>
      )}
    </Sheet>
  );
}
