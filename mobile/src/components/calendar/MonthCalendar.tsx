import { addToDate, formatDate, type CalendarDate } from '@zaure/domain/calendarDates';
import { createContext, use, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { playSelectionHaptic } from '../../lib/haptics';
import { AppText } from '../common/AppText';
import { CircleButton } from '../common/CircleButton';
import { IsInDynamicSheetContext } from '../common/Sheet';
import { DayCell, type DayDisplay } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { MonthTitleButton } from './MonthTitleButton';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
// DayCell draws every colour, so one theme serves both colour schemes.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

interface DayCallbacks {
  getDayDisplay(date: CalendarDate): DayDisplay;
  onDayPress(date: CalendarDate): void;
}

interface MonthCalendarProps extends DayCallbacks {
  /** Any date of the visible month. */
  month: CalendarDate;
  /** Receives the first date of the new month. */
  onMonthChange(month: CalendarDate): void;
  /** minDate and maxDate limit the month buttons. getDayDisplay disables single days. */
  minDate: CalendarDate;
  maxDate: CalendarDate;
}

// Calendar memoizes its days and passes them no custom props.
const DayCallbacksContext = createContext<DayCallbacks | null>(null);

export function getMonthStart(date: CalendarDate): CalendarDate {
  return formatDate(date, 'YYYY-MM-01');
}

function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const callbacks = use(DayCallbacksContext);
  if (!date || !callbacks) return null;

  const { dateString } = date;
  const handlePress = (): void => {
    playSelectionHaptic();
    callbacks.onDayPress(dateString);
  };
  return (
    <DayCell {...callbacks.getDayDisplay(dateString)} date={dateString} onPress={handlePress} />
  );
}

function WeekdayRow(): ReactElement {
  return (
    <View aria-hidden className="flex-row pb-1.5 pt-3">
      {WEEKDAY_INITIALS.map((initial, index) => (
        <AppText key={index} variant="caption" color="textMuted" className="flex-1 text-center">
          {initial}
        </AppText>
      ))}
    </View>
  );
}

export function MonthCalendar({
  month,
  onMonthChange,
  minDate,
  maxDate,
  ...dayCallbacks
}: MonthCalendarProps): ReactElement {
  const [isMonthGridShown, setIsMonthGridShown] = useState(false);
  // A dynamic sheet grows upwards, so six reserved weeks keep the month buttons in one position.
  const heightClassName = use(IsInDynamicSheetContext) ? 'min-h-[354px]' : 'min-h-0';
  const monthStart = getMonthStart(month);
  const nextMonthStart = addToDate(monthStart, 1, 'month');

  function selectMonth(selectedMonth: CalendarDate): void {
    playSelectionHaptic();
    setIsMonthGridShown(false);
    onMonthChange(selectedMonth);
  }

  return (
    <View className={heightClassName}>
      <View className="flex-row items-center">
        <CircleButton
          icon="chevron-back"
          label="Previous month"
          isDisabled={monthStart <= minDate}
          onPress={() => onMonthChange(addToDate(monthStart, -1, 'month'))}
        />
        <MonthTitleButton
          month={monthStart}
          isExpanded={isMonthGridShown}
          onPress={() => setIsMonthGridShown(!isMonthGridShown)}
        />
        <CircleButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={nextMonthStart > maxDate}
          onPress={() => onMonthChange(nextMonthStart)}
        />
      </View>
      {isMonthGridShown ? (
        <MonthGrid
          firstMonth={getMonthStart(minDate)}
          lastMonth={getMonthStart(maxDate)}
          selectedMonth={monthStart}
          onSelect={selectMonth}
        />
      ) : (
        <DayCallbacksContext value={dayCallbacks}>
          <Calendar
            key={monthStart}
            current={monthStart}
            firstDay={1}
            hideExtraDays
            customHeader={WeekdayRow}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            style={CALENDAR_STYLE}
          />
        </DayCallbacksContext>
      )}
    </View>
  );
}
