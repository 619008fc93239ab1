import type { AdminBooking, ShareStatus } from '@zaure/domain/admin';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Badge, type BadgeProps } from '../common/Badge';
import { Card } from '../common/Card';

const SHARE_BADGES: Record<Exclude<ShareStatus, 'none'>, BadgeProps> = {
  frozen: { label: 'On hold', tone: 'danger', icon: 'pause' },
  scheduled: { label: 'Scheduled', tone: 'warning' },
  in_progress: { label: 'On its way', tone: 'brand' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

/** Renders nothing while the owner is owed nothing. */
export function OwnerShareCard({ booking }: { booking: AdminBooking }): ReactElement | null {
  if (booking.shareStatus === 'none') return null;

  return (
    <Card className="flex-row flex-wrap items-center justify-between gap-2 p-4">
      <View>
        <AppText variant="small" color="textMuted">
          Owner’s payout
        </AppText>
        <AppText variant="subheading">{formatNaira(booking.ownerAmountKobo)}</AppText>
      </View>
      <Badge {...SHARE_BADGES[booking.shareStatus]} />
    </Card>
  );
}
