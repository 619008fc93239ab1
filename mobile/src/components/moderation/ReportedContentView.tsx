import { useNavigation } from '@react-navigation/native';
import type { ReportedContent } from '@zaure/domain/moderation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { ListingRow } from '../listings/ListingRow';
import { StarRow } from '../reviews/StarRow';

const PANEL_CLASS_NAME = 'gap-1.5 rounded-field bg-surfaceSubtle p-3';

/** A reported user has no content besides their account. */
export function ReportedContentView({
  content,
}: {
  content: ReportedContent;
}): ReactElement | null {
  const navigation = useNavigation();

  switch (content.type) {
    case 'listing':
      return (
        <ListingRow
          listing={content.listing}
          onPress={() => navigation.navigate('Listing', { listingId: content.listing.id })}
          className="rounded-field bg-surfaceSubtle p-3"
        />
      );
    case 'review':
      return (
        <View className={PANEL_CLASS_NAME}>
          <StarRow rating={content.starCount} />
          {content.text ? <AppText>{content.text}</AppText> : null}
        </View>
      );
    case 'rental_request':
      return (
        <View className={PANEL_CLASS_NAME}>
          <AppText variant="caption" color="textMuted">
            {[content.location.name, content.locationText].filter(Boolean).join(' · ')}
          </AppText>
          {content.note ? <AppText>{content.note}</AppText> : null}
        </View>
      );
    case 'message':
      return (
        <View className={PANEL_CLASS_NAME}>
          <AppText variant="caption" color="textMuted">
            {`Sent ${formatDateTime(content.sentAt)}`}
          </AppText>
          <AppText>{content.body}</AppText>
        </View>
      );
    case 'user':
      return null;
  }
}
