import { formatLagosTime } from '@zaure/domain/calendarDates';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { InspectionState } from '../../hooks/useInspectionState';
import { formatTimeOfDay } from '../../lib/timeFormat';
import { TONES } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { getInspectionBadge } from './inspectionLabels';

interface InspectionSummaryProps {
  startsAt: string;
  state: InspectionState;
  trailing?: ReactNode;
}

/** The date as a calendar tile, with the time and the status. */
export function InspectionSummary({
  startsAt,
  state,
  trailing,
}: InspectionSummaryProps): ReactElement {
  const badge = getInspectionBadge(state);
  const { color, backgroundClassName } = TONES[badge.tone];

  return (
    <View className="flex-row items-center gap-3">
      <View
        className={clsx('min-w-14 items-center rounded-field px-2 py-1.5', backgroundClassName)}>
        <AppText variant="caption" weight="extrabold" color={color} className="uppercase">
          {formatLagosTime(startsAt, 'MMM')}
        </AppText>
        <AppText variant="title" color={color}>
          {formatLagosTime(startsAt, 'D')}
        </AppText>
      </View>
      <View className="flex-1 items-start gap-1">
        <AppText weight="extrabold">
          {formatLagosTime(startsAt, 'dddd')}, {formatTimeOfDay(startsAt)}
        </AppText>
        <Badge {...badge} />
      </View>
      {trailing}
    </View>
  );
}
