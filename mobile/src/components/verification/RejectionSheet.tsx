import { yupResolver } from '@hookform/resolvers/yup';
import type { Listing } from '@zaure/domain/listings';
import { getFirstName } from '@zaure/domain/text';
import { rejectionInputSchema } from '@zaure/domain/verification';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDecisionMutation } from '../../api/verification';
import { createSubmitHandler } from '../../lib/forms';
import { AppText } from '../common/AppText';
import { FormSubmitButton } from '../common/FormSubmitButton';
import { Sheet } from '../common/Sheet';
import { ReasonField } from '../moderation/ReasonField';

const PRESET_REASONS = {
  Identity: 'We could not confirm who you are. Check the name and contacts in your profile.',
  Ownership: 'We could not confirm that you may let this property.',
  Address: 'The pin does not match the address. Correct one of them.',
  Photos: 'Add clear, recent photos of this property, inside and outside.',
  'Extra fees': 'The price must include every charge. Remove the extra fees.',
};

const formSchema = rejectionInputSchema.pick(['reason']);

interface RejectionSheetProps {
  listing: Listing;
  isOpen: boolean;
  onClose(): void;
  onRejected(): void;
}

export function RejectionSheet({
  listing,
  isOpen,
  onClose,
  onRejected,
}: RejectionSheetProps): ReactElement {
  const rejectMutation = useDecisionMutation(listing.id, 'reject');
  const form = useForm({ resolver: yupResolver(formSchema), defaultValues: { reason: '' } });

  const handleSubmit = createSubmitHandler(form, async ({ reason }) => {
    await rejectMutation.mutateAsync({ revision: listing.revision, reason });
    onClose();
    onRejected();
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Reject this listing?">
      <AppText color="textMuted">
        {`${getFirstName(listing.owner.displayName)} will see your reason, and can fix the listing and submit it again.`}
      </AppText>
      <ReasonField
        form={form}
        placeholder="Say what needs to change"
        presetReasons={PRESET_REASONS}
      />
      <FormSubmitButton
        control={form.control}
        variant="danger"
        label="Reject listing"
        offlineAction="reject it"
        onPress={handleSubmit}
      />
    </Sheet>
  );
}
