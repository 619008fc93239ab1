import type { Listing } from '@zaure/domain/listings';
import { formatCount } from '@zaure/domain/text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDecisionMutation } from '../../api/verification';
import { useFormCompletion } from '../../hooks/useFormCompletion';
import { hasErrorCode } from '../../lib/errors';
import { showErrorToast } from '../../lib/toasts';
import { useIsOnline } from '../../stores/connectionStore';
import { AppText } from '../common/AppText';
import { OfflineHint } from '../common/OfflineHint';
import { PillButton } from '../common/PillButton';
import { RejectionSheet } from './RejectionSheet';

interface DecisionButtonsProps {
  listing: Listing;
  uncheckedCount: number;
}

function showVerifyError(error: Error): void {
  // VerificationForm explains an edit once it has the new revision.
  if (!hasErrorCode(error, 'revision_changed')) showErrorToast(error);
}

export function DecisionButtons({ listing, uncheckedCount }: DecisionButtonsProps): ReactElement {
  const completeForm = useFormCompletion();
  const isOnline = useIsOnline();
  const verifyMutation = useDecisionMutation(listing.id, 'verify');
  const [isRejectionOpen, setIsRejectionOpen] = useState(false);

  function handleVerify(): void {
    verifyMutation.mutate(
      { revision: listing.revision },
      {
        onSuccess: () => completeForm('Listing verified. It is now in search.'),
        onError: showVerifyError,
      }
    );
  }

  return (
    <>
      {isOnline && uncheckedCount > 0 && (
        <AppText variant="caption" color="textMuted" className="text-center">
          {formatCount(uncheckedCount, 'check')} left before you can verify
        </AppText>
      )}
      <View className="flex-row gap-3">
        <PillButton
          variant="danger"
          label="Reject"
          isDisabled={!isOnline || verifyMutation.isPending}
          onPress={() => setIsRejectionOpen(true)}
        />
        <PillButton
          label="Verify"
          isDisabled={!isOnline || uncheckedCount > 0}
          isLoading={verifyMutation.isPending}
          onPress={handleVerify}
          className="flex-1"
        />
      </View>
      <OfflineHint action="verify or reject it" />
      <RejectionSheet
        listing={listing}
        isOpen={isRejectionOpen}
        onClose={() => setIsRejectionOpen(false)}
        onRejected={() => completeForm('Listing rejected. The owner has been told why.')}
      />
    </>
  );
}
