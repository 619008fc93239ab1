import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { FormErrorNotice } from './FormErrorNotice';
import { SubmitButton } from './SubmitButton';

interface FormSubmitButtonProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  variant?: 'primary' | 'danger';
  /** Completes "Connect to the internet to …". */
  offlineAction: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** A SubmitButton that shows the form's progress, with the form's failure above it. */
export function FormSubmitButton<Values extends FieldValues, Output>({
  control,
  ...buttonProps
}: FormSubmitButtonProps<Values, Output>): ReactElement {
  const { isSubmitting } = useFormState({ control });

  return (
    <>
      <FormErrorNotice control={control} />
      <SubmitButton {...buttonProps} isLoading={isSubmitting} />
    </>
  );
}
