import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { ConfirmationSheet } from './ConfirmationSheet';

/** Asks before the screen closes while its form has edits that were not submitted. */
export function UnsavedChangesGuard<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) =>
    setBlockedAction(data.action)
  );

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      title="Discard your changes?"
      message="What you entered on this screen will not be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
    />
  );
}
