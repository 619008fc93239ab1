import { useNavigation } from '@react-navigation/native';
import type { RentalRequest } from '@zaure/domain/rentalRequests';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { getRentalRequestBadge } from './rentalRequestLabels';
import { RequestSummary } from './RequestSummary';

/** A request in its tenant's own list. */
export function TenantRequestCard({
  rentalRequest,
}: {
  rentalRequest: RentalRequest;
}): ReactElement {
  const navigation = useNavigation();
  const { id: rentalRequestId, responseCount } = rentalRequest;
  const countColor = responseCount > 0 ? 'brand' : 'textMuted';

  return (
    <Card
      className="gap-3 p-4"
      onPress={() => navigation.navigate('RentalRequest', { rentalRequestId })}>
      <RequestSummary rentalRequest={rentalRequest} />
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...getRentalRequestBadge(rentalRequest)} />
        <View className="flex-row items-center gap-0.5">
          <AppText variant="small" weight="bold" color={countColor}>
            {responseCount > 0 ? formatCount(responseCount, 'response') : 'No responses'}
          </AppText>
          <Icon name="chevron-forward" size={16} color={countColor} />
        </View>
      </View>
    </Card>
  );
}
