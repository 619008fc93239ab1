import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import { submissionInputSchema } from '@zaure/domain/listingDrafts';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSubmitListingMutation } from '../../api/ownerListings';
import type { ListingForm } from '../../hooks/useListingForm';
import { createSubmitHandler } from '../../lib/forms';
import { playSuccessHaptic } from '../../lib/haptics';
import { showToast } from '../../lib/toasts';
import { offerPushPermission } from '../../stores/pushOfferStore';
import { CheckboxRow } from '../common/CheckboxRow';
import { FormSubmitButton } from '../common/FormSubmitButton';
import { Notice } from '../common/Notice';

interface SubmissionFooterProps {
  form: ListingForm;
  onInvalid(): void;
}

export function SubmissionFooter({ form, onInvalid }: SubmissionFooterProps): ReactElement {
  const navigation = useNavigation();
  const submitMutation = useSubmitListingMutation();
  const confirmationForm = useForm({ resolver: yupResolver(submissionInputSchema) });
  const { control } = confirmationForm;
  const { field, fieldState } = useController({ control, name: 'hasNoExtraFees' });

  const handleSubmit = createSubmitHandler(confirmationForm, async (confirmation) => {
    const listingId = form.listing.id;
    await form.saveStep('review');
    await submitMutation.mutateAsync({ listingId, ...confirmation });
    playSuccessHaptic();
    // replace() acts on the top screen, which is another one if the editor closed during the request.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('ListingSubmitted', { listingId }));
    } else {
      showToast('success', 'Your listing is sent for verification.');
    }
    offerPushPermission('listing');
  });

  return (
    <>
      {fieldState.error?.message && <Notice tone="danger" message={fieldState.error.message} />}
      <CheckboxRow
        label="I will not ask for any agency, legal, caution or inspection fee."
        isChecked={field.value === true}
        onChange={field.onChange}
      />
      <FormSubmitButton
        control={control}
        label={form.listing.status === 'rejected' ? 'Submit again' : 'Submit'}
        offlineAction="submit"
        onPress={form.submissionErrors.length > 0 ? onInvalid : handleSubmit}
      />
    </>
  );
}
