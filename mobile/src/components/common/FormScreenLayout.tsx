import type { ReactElement, ReactNode, RefObject } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { FormSubmitButton } from './FormSubmitButton';
import { ScrollBody } from './ScrollBody';
import { StackHeader } from './StackHeader';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenLayoutProps<Values extends FieldValues, Output> {
  title: string;
  control: Control<Values, unknown, Output>;
  submitLabel: string;
  /** Completes "Connect to the internet to …". */
  offlineAction: string;
  onSubmit(): void;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Replaces the failure and the submit button, for a form that can no longer be submitted. */
  footer?: ReactElement;
  children: ReactNode;
}

/** A pushed screen that holds one form, with its failure and its submit button in the footer. */
export function FormScreenLayout<Values extends FieldValues, Output>({
  title,
  control,
  submitLabel,
  offlineAction,
  onSubmit,
  scrollRef,
  footer,
  children,
}: FormScreenLayoutProps<Values, Output>): ReactElement {
  const submitButton = (
    <FormSubmitButton
      control={control}
      label={submitLabel}
      offlineAction={offlineAction}
      onPress={onSubmit}
    />
  );

  return (
    <>
      <StackHeader title={title} />
      <ScrollBody footer={footer ?? submitButton} scrollRef={scrollRef} className="gap-5 px-6 pt-5">
        {children}
      </ScrollBody>
      <UnsavedChangesGuard control={control} />
    </>
  );
}
