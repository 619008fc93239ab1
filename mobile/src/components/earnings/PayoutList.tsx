import { useNavigation } from '@react-navigation/native';
import { formatLagosTime } from '@zaure/domain/calendarDates';
import { formatMonth, type CalendarMonth } from '@zaure/domain/earnings';
import { formatNaira } from '@zaure/domain/money';
import type { Payout } from '@zaure/domain/payouts';
import { formatCount } from '@zaure/domain/text';
import { Fragment, type ReactElement } from 'react';
import { listLoadedItems } from '../../api/pagination';
import { usePayoutsQuery } from '../../api/payouts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { preventBreakAfterNumbers } from '../../lib/noBreakText';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { SectionFallback } from '../common/SectionFallback';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { SkeletonList, SkeletonRow } from '../common/Skeletons';
import { AmountWithStatus } from '../transactions/AmountWithStatus';
import { PayoutStatusBadge } from '../transactions/StatusBadges';

function PayoutListSkeleton(): ReactElement {
  return (
    <SkeletonList itemCount={2} className="gap-6">
      <SkeletonRow />
    </SkeletonList>
  );
}

/** "Amaka Obi · 3 nights" or "2 bookings". */
function formatBookings({ bookings }: Payout): string {
  const [booking] = bookings;
  if (!booking || bookings.length > 1) return formatCount(bookings.length, 'booking');
  return `${booking.tenant.displayName} · ${formatCount(booking.periodCount, booking.priceUnit)}`;
}

export function PayoutList({ month }: { month: CalendarMonth }): ReactElement {
  const navigation = useNavigation();
  const payoutsQuery = usePayoutsQuery(month);
  const payouts = payoutsQuery.data && listLoadedItems(payoutsQuery.data);
  useRefetchOnFocus(payoutsQuery);

  if (!payouts) {
    return (
      <SectionFallback query={payoutsQuery} subject="Payouts" skeleton={<PayoutListSkeleton />} />
    );
  }
  if (payouts.length === 0) {
    return (
      <AppText color="textMuted">
        No payouts in {formatMonth(month, 'MMMM')}. Each booking is paid out a day after check-in.
      </AppText>
    );
  }
  return (
    <>
      {payouts.map((payout, index) => (
        <Fragment key={payout.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={formatLagosTime(payout.dueAt, 'D MMMM')}
            trailing={
              <AmountWithStatus
                amountText={formatNaira(payout.amountKobo)}
                badge={<PayoutStatusBadge payout={payout} />}
              />
            }
            onPress={() => navigation.navigate('Payout', { payoutId: payout.id })}>
            <AppText variant="small" color="textMuted" numberOfLines={2}>
              {preventBreakAfterNumbers(formatBookings(payout))}
            </AppText>
          </ListRow>
        </Fragment>
      ))}
      <ShowMoreButton query={payoutsQuery} />
    </>
  );
}
