import type { Booking } from '@zaure/domain/bookings';
import { formatLagosTime } from '@zaure/domain/calendarDates';
import { getCheckInTime, getCheckOutTime } from '@zaure/domain/stays';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatStayDate, getStayEventLabels } from '../checkout/stayLabels';
import { AppText } from '../common/AppText';

function DateColumn({ label, dateText }: { label: string; dateText: string }): ReactElement {
  return (
    <View accessible className="flex-1">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText weight="bold" numberOfLines={1} adjustsFontSizeToFit>
        {dateText}
      </AppText>
    </View>
  );
}

export function StayDates({ booking }: { booking: Booking }): ReactElement {
  const { startDate, endDate, priceUnit } = booking;
  const labels = getStayEventLabels(priceUnit);

  return (
    <View className="flex-row gap-2">
      <DateColumn
        label={`${labels.start} from ${formatLagosTime(getCheckInTime(startDate), 'h a')}`}
        dateText={formatStayDate(startDate, priceUnit)}
      />
      <DateColumn
        label={`${labels.end} by ${formatLagosTime(getCheckOutTime(endDate), 'h a')}`}
        dateText={formatStayDate(endDate, priceUnit)}
      />
    </View>
  );
}
