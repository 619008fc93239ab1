import { yupResolver } from '@hookform/resolvers/yup';
import { reportInputSchema, type ReportReason, type ReportTarget } from '@zaure/domain/moderation';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useReportMutation } from '../../api/moderation';
import { createSubmitHandler } from '../../lib/forms';
import { showToast } from '../../lib/toasts';
import { FormSubmitButton } from '../common/FormSubmitButton';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';
import { ReasonPicker } from './ReasonPicker';
import { REPORT_REASON_LABELS, REPORT_TARGET_DISPLAY } from './reportLabels';

const formSchema = reportInputSchema.pick(['reason', 'note']);

interface ReportSheetProps {
  target: ReportTarget;
  isOpen: boolean;
  onClose(): void;
}

export function ReportSheet({ target, isOpen, onClose }: ReportSheetProps): ReactElement {
  const { noun, reasons } = REPORT_TARGET_DISPLAY[target.type];
  const reportMutation = useReportMutation();
  const form = useForm({ resolver: yupResolver(formSchema), defaultValues: { note: '' } });
  const { field } = useController({ control: form.control, name: 'reason' });

  function selectReason(reason: ReportReason | null): void {
    // Whether the note is required depends on the reason.
    form.clearErrors('note');
    field.onChange(reason);
  }

  const handleSubmit = createSubmitHandler(form, async (values) => {
    await reportMutation.mutateAsync({ ...values, targetType: target.type, targetId: target.id });
    onClose();
    form.reset();
    showToast('success', 'Thank you. Our team will look at your report.');
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={`Report this ${noun}`}>
      <ReasonPicker
        label="What is wrong?"
        reasons={reasons}
        reasonLabels={REPORT_REASON_LABELS}
        selectedReason={field.value}
        onChange={selectReason}
      />
      {field.value && (
        <>
          <FormTextField
            multiline
            control={form.control}
            name="note"
            label={field.value === 'other' ? 'Details' : 'Details (optional)'}
            placeholder="Tell us what happened"
            hint="Only the Zaure team sees your report."
          />
          <FormSubmitButton
            control={form.control}
            label="Send report"
            offlineAction="send it"
            onPress={handleSubmit}
          />
        </>
      )}
    </Sheet>
  );
}
