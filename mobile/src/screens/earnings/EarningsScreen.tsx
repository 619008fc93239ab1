import { getMonth, type CalendarMonth } from '@zaure/domain/earnings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useEarningsQuery } from '../../api/earnings';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { EarningsExportButton } from '../../components/earnings/EarningsExportButton';
import { EarningsOverview } from '../../components/earnings/EarningsOverview';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getToday } from '../../lib/clock';

const SKELETON_BAR_HEIGHTS = ['h-14', 'h-20', 'h-36', 'h-24', 'h-16', 'h-28'];

function EarningsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-4 w-24 rounded-full" />
      <SkeletonBlock className="h-10 w-48 rounded-field" />
      <View className="flex-row items-end gap-3 py-3">
        {SKELETON_BAR_HEIGHTS.map((height) => (
          <SkeletonBlock key={height} className={`${height} flex-1 rounded-field`} />
        ))}
      </View>
      <SkeletonBlock className="h-[70px] rounded-card" />
      <SkeletonRow />
      <SkeletonRow />
    </SkeletonGroup>
  );
}

export function EarningsScreen(): ReactElement {
  const earningsQuery = useEarningsQuery();
  const [selectedMonth, setSelectedMonth] = useState<CalendarMonth>();
  useRefetchOnFocus(earningsQuery);

  const earnings = earningsQuery.data;
  const month = selectedMonth ?? getMonth(getToday());
  const hasEarnings = earnings !== undefined && earnings.months.length > 0;

  return (
    <>
      <StackHeader
        title="Earnings"
        action={hasEarnings && <EarningsExportButton month={month} />}
      />
      {earnings ? (
        <EarningsOverview earnings={earnings} month={month} onMonthChange={setSelectedMonth} />
      ) : (
        <QueryFallback query={earningsQuery} skeleton={<EarningsSkeleton />} />
      )}
    </>
  );
}
