import { yupResolver } from '@hookform/resolvers/yup';
import { reportInputSchema, type ReportTarget } from '@zaure/domain/moderation';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useReportMutation } from '../../api/moderation';
import { createSubmitHandler } from '../../lib/forms';
import { showToast } from '../../lib/toasts';
import { FieldLayout } from '../common/FieldLayout';
import { FormSubmitButton } from '../common/FormSubmitButton';
import { FormTextField } from '../common/FormTextField';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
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
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  const handleSubmit = createSubmitHandler(form, async (values) => {
    await reportMutation.mutateAsync({ ...values, targetType: target.type, targetId: target.id });
    onClose();
    form.reset();
    showToast('success', 'Thank you. Our team will look at your report.');
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={`Report this ${noun}`}>
      <FieldLayout label="What is wrong?" error={fieldState.error?.message}>
        <View role="radiogroup" aria-label="What is wrong?" className="gap-2">
          {reasons.map((reason) => (
            <OptionRow
              key={reason}
              title={REPORT_REASON_LABELS[reason]}
              isSelected={reason === field.value}
              onSelect={() => field.onChange(reason)}
            />
          ))}
        </View>
      </FieldLayout>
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
    </Sheet>
  );
}
