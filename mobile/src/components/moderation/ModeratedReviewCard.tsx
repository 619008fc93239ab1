import { useNavigation } from '@react-navigation/native';
import type { ModeratedReview } from '@zaure/domain/moderation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRestoreReviewMutation } from '../../api/moderation';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { formatElapsedTime } from '../../lib/timeFormat';
import { showToast } from '../../lib/toasts';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { StarRow } from '../reviews/StarRow';
import { RemovalButton } from './RemovalButton';

function RestoreButton({ reviewId }: { reviewId: string }): ReactElement {
  const restoreMutation = useRestoreReviewMutation(reviewId);
  const sheet = useMutationSheet(restoreMutation);

  function handleRestored(): void {
    sheet.close();
    showToast('success', 'The review is restored.');
  }

  return (
    <>
      <PillButton isCompact variant="tint" label="Restore" onPress={sheet.open} />
      <ConfirmationSheet
        {...sheet.props}
        variant="primary"
        title="Restore this review?"
        message="It shows on the listing again and counts in the rating."
        confirmLabel="Restore review"
        onConfirm={() => restoreMutation.mutate(undefined, { onSuccess: handleRestored })}
      />
    </>
  );
}

export function ModeratedReviewCard({ review }: { review: ModeratedReview }): ReactElement {
  const navigation = useNavigation();
  const { author, text, hiddenReason } = review;

  return (
    <Card className="gap-3 p-4">
      <ListRow
        title={author.displayName}
        maxTitleLines={1}
        subtitle={review.listingTitle}
        leading={<Avatar user={author} />}
        onPress={() => navigation.navigate('AdminAccount', { userId: author.id })}
      />
      {text ? <AppText color={hiddenReason ? 'textMuted' : 'text'}>{text}</AppText> : null}
      {hiddenReason && (
        <Notice tone="warning" icon="eye-off-outline" message={`Hidden: ${hiddenReason}`} />
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <StarRow rating={review.starCount} />
          <AppText variant="caption" color="textMuted">
            {formatElapsedTime(review.createdAt)}
          </AppText>
        </View>
        {hiddenReason ? (
          <RestoreButton reviewId={review.id} />
        ) : (
          <RemovalButton contentType="review" contentId={review.id} className="min-w-20" />
        )}
      </View>
    </Card>
  );
}
