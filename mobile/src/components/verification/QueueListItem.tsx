import { useNavigation } from '@react-navigation/native';
import type { VerificationQueueItem } from '@zaure/domain/verification';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { DisclosureIcon } from '../common/Icon';
import { WaitingTimeBadge } from '../common/WaitingTimeBadge';
import { ListingRow } from '../listings/ListingRow';

export function QueueListItem({ listing }: { listing: VerificationQueueItem }): ReactElement {
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('Verification', { listingId: listing.id })}
      className="gap-3 p-3">
      <ListingRow isLarge listing={listing} trailing={<DisclosureIcon />}>
        <AppText variant="small" weight="semibold" numberOfLines={1}>
          {listing.owner.displayName}
        </AppText>
      </ListingRow>
      <View className="flex-row flex-wrap gap-2">
        <WaitingTimeBadge queuedAt={listing.submittedAt} />
        <Badge tone="brand" label={listing.wasVerified ? 'Edited' : 'New listing'} />
      </View>
    </Card>
  );
}
