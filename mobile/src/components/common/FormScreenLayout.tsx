import type { ReactElement, ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { FormErrorNotice } from './FormErrorNotice';
import { ScrollBody } from './ScrollBody';
import { StackHeader } from './StackHeader';
import { SubmitButton } from './SubmitButton';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenLayoutProps<Values extends FieldValues, Output> {
  title: string;
  control: Control<Values, unknown, Output>;
  submitLabel: string;
  /** Completes "Connect to the internet to …". */
  offlineAction: string;
  onSubmit(): void;
  children: ReactNode;
}

/** A pushed screen that holds one form, with its failure and its submit button in the footer. */
export function FormScreenLayout<Values extends FieldValues, Output>({
  title,
  control,
  submitLabel,
  offlineAction,
  onSubmit,
  children,
}: FormScreenLayoutProps<Values, Output>): ReactElement {
  const { isSubmitting } = useFormState({ control });
  const footer = (
    <>
      <FormErrorNotice control={control} />
      <SubmitButton
        label={submitLabel}
        offlineAction={offlineAction}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <>
      <StackHeader title={title} />
      <ScrollBody footer={footer} className="gap-5 px-6 pt-5">
        {children}
      </ScrollBody>
      <UnsavedChangesGuard control={control} />
    </>
  );
}
