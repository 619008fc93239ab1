import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import { rentalResponseInputSchema, type RentalRequest } from '@zaure/domain/rentalRequests';
import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useCreateRentalResponseMutation } from '../../api/rentalRequests';
import { useFormCompletion } from '../../hooks/useFormCompletion';
import { createSubmitHandler } from '../../lib/forms';
import { Card } from '../common/Card';
import { FormScreenLayout } from '../common/FormScreenLayout';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { LinkedListingField } from './LinkedListingField';
import { RequestSummary } from './RequestSummary';

function ClosedRequestFooter(): ReactElement {
  const navigation = useNavigation();

  function returnToRequests(): void {
    navigation.dispatch(StackActions.popTo('OpenRentalRequests', undefined, { merge: true }));
  }

  return (
    <>
      <Notice tone="danger" message="This request has closed." />
      <PillButton label="Back to requests" onPress={returnToRequests} />
    </>
  );
}

export function ResponseForm({ rentalRequest }: { rentalRequest: RentalRequest }): ReactElement {
  const createMutation = useCreateRentalResponseMutation(rentalRequest.id);
  const completeForm = useFormCompletion();
  const form = useForm({
    resolver: yupResolver(rentalResponseInputSchema),
    defaultValues: { message: '', listingId: null },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'listingId' });
  const tenantName = getFirstName(rentalRequest.tenant.displayName);

  const submitResponse = createSubmitHandler(form, async (input) => {
    await createMutation.mutateAsync(input);
    completeForm(`Sent. ${tenantName}’s reply will come to your Inbox.`);
  });

  return (
    <FormScreenLayout
      title={`Respond to ${tenantName}`}
      control={form.control}
      submitLabel="Send response"
      offlineAction="send your response"
      footer={rentalRequest.status === 'closed' ? <ClosedRequestFooter /> : undefined}
      onSubmit={submitResponse}>
      <Card className="p-4">
        <RequestSummary isTenantShown rentalRequest={rentalRequest} />
      </Card>
      <LinkedListingField
        listingId={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <FormTextField
        control={form.control}
        name="message"
        label="Your message"
        placeholder="Say what you have, why it fits and when it is free."
        hint="You respond once. After that, you can chat."
        multiline
      />
    </FormScreenLayout>
  );
}
