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
  children,
}: FormScreenLayoutProps<Values, Output>): ReactElement {
  const footer = (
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
      <ScrollBody footer={footer} scrollRef={scrollRef} className="gap-5 px-6 pt-5">
        {children}
      </ScrollBody>
      <UnsavedChangesGuard control={control} />
    </>
  );
}
