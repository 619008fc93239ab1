import { yupResolver } from '@hookform/resolvers/yup';
import type { Listing } from '@zaure/domain/listings';
import { getFirstName } from '@zaure/domain/text';
import { rejectionInputSchema } from '@zaure/domain/verification';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useDecisionMutation } from '../../api/verification';
import { createSubmitHandler } from '../../lib/forms';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { FormSubmitButton } from '../common/FormSubmitButton';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';
import { VERIFICATION_CHECKS } from './verificationChecks';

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

  function appendReason(sentence: string): void {
    const reason = form.getValues('reason');
    if (reason.includes(sentence)) return;
    form.setValue('reason', `${reason} ${sentence}`.trim(), { shouldValidate: true });
  }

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
      <View className="flex-row flex-wrap gap-2">
        {VERIFICATION_CHECKS.map(({ topic, rejectionReason }) => (
          <Chip
            key={topic}
            icon="add"
            label={topic}
            onPress={() => appendReason(rejectionReason)}
          />
        ))}
      </View>
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Say what needs to change"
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
