import type { OwnerCalendar } from '@zaure/domain/availability';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';

function LegendItem({ label, className }: { label: string; className: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={clsx('h-3.5 w-3.5 rounded border', className)} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function CalendarLegend({ calendar }: { calendar: OwnerCalendar }): ReactElement {
  const hasSeveralRooms = calendar.roomCount > 1;
  const hasExternalBlock = calendar.days.some((day) => day.hasExternalBlock);

  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-2">
      <LegendItem
        label={hasSeveralRooms ? `All ${calendar.roomCount} booked` : 'Booked'}
        className="border-brandSolid bg-brandSolid"
      />
      {hasSeveralRooms && <LegendItem label="Rooms left" className="border-brand bg-brandTint" />}
      <LegendItem label="Blocked by you" className="border-inputBorder bg-surfaceSubtle" />
      {hasExternalBlock && (
        <LegendItem label="Other calendar" className="border-warning bg-warningTint" />
      )}
    </View>
  );
}
