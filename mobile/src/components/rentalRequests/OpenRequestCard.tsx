import { useNavigation } from '@react-navigation/native';
import type { RentalRequest } from '@zaure/domain/rentalRequests';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useCurrentUser } from '../../stores/sessionStore';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { RequestSummary } from './RequestSummary';
import { RespondButton } from './RespondButton';

/** A request in the list that owners browse. */
export function OpenRequestCard({ rentalRequest }: { rentalRequest: RentalRequest }): ReactElement {
  const navigation = useNavigation();
  const isOwnRequest = rentalRequest.tenant.id === useCurrentUser()?.id;

  return (
    <Card className="gap-3 p-4">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('RentalRequest', { rentalRequestId: rentalRequest.id })}
        className="active:opacity-70">
        <RequestSummary isTenantShown rentalRequest={rentalRequest} />
      </Pressable>
      {isOwnRequest ? (
        <View className="flex-row">
          <Badge tone="neutral" label="Your own request" />
        </View>
      ) : (
        <RespondButton isCompact rentalRequest={rentalRequest} />
      )}
    </Card>
  );
}
