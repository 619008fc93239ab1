import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../common/Chip';
import { FormTextField } from '../common/FormTextField';

interface ReasonFieldProps {
  form: UseFormReturn<{ reason: string }>;
  placeholder: string;
  /** A sentence for the field, by the label of its chip. */
  presetReasons: Record<string, string>;
}

/** An admin's reason for a decision, under chips that each append a sentence to it. */
export function ReasonField({ form, placeholder, presetReasons }: ReasonFieldProps): ReactElement {
  function appendSentence(sentence: string): void {
    const reason = form.getValues('reason');
    if (reason.includes(sentence)) return;
    form.setValue('reason', `${reason} ${sentence}`.trim(), { shouldValidate: true });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(presetReasons).map(([label, sentence]) => (
          <Chip key={label} icon="add" label={label} onPress={() => appendSentence(sentence)} />
        ))}
      </View>
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label="Reason"
        placeholder={placeholder}
      />
    </>
  );
}
