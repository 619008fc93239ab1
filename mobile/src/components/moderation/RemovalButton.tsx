import { yupResolver } from '@hookform/resolvers/yup';
import { removalInputSchema, type RemovableContentType } from '@zaure/domain/moderation';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRemovalMutation } from '../../api/moderation';
import { createSubmitHandler } from '../../lib/forms';
import { showToast } from '../../lib/toasts';
import { AppText } from '../common/AppText';
import { FormSubmitButton } from '../common/FormSubmitButton';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { ReasonField } from './ReasonField';
import { REMOVAL_DISPLAY } from './removalDisplay';

interface RemovalButtonProps {
  contentType: RemovableContentType;
  contentId: string;
  className?: string;
}

/** Asks an admin for a reason, then takes the content out of public view. */
export function RemovalButton({
  contentType,
  contentId,
  className,
}: RemovalButtonProps): ReactElement {
  const display = REMOVAL_DISPLAY[contentType];
  const removalMutation = useRemovalMutation(contentType, contentId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm({
    resolver: yupResolver(removalInputSchema),
    defaultValues: { reason: '' },
  });

  const handleSubmit = createSubmitHandler(form, async (input) => {
    await removalMutation.mutateAsync(input);
    setIsSheetOpen(false);
    showToast('success', display.successMessage);
  });

  return (
    <>
      <PillButton
        isCompact
        variant="danger"
        label={display.buttonLabel}
        onPress={() => setIsSheetOpen(true)}
        className={className}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={display.title}>
        <AppText color="textMuted">{display.consequence}</AppText>
        <ReasonField
          form={form}
          placeholder="Say which rule it breaks"
          presetReasons={display.presetReasons}
        />
        <FormSubmitButton
          control={form.control}
          variant="danger"
          label={display.confirmLabel}
          offlineAction="continue"
          onPress={handleSubmit}
        />
      </Sheet>
    </>
  );
}
