import { formatDate, type CalendarDate } from '@zaure/domain/calendarDates';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
// On Android, the sheet's pan gesture would take the touches of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';
import { getToday } from '../../lib/clock';
import { AppText } from '../common/AppText';
import { SlotOption } from './SlotOption';

interface DayStripProps {
  dates: CalendarDate[];
  selectedDate: CalendarDate;
  onSelect(date: CalendarDate): void;
}

export function DayStrip({ dates, selectedDate, onSelect }: DayStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  // One earlier day stays in view, to show that the strip scrolls back too.
  function scrollToSelectedDate(contentWidth: number): void {
    const firstVisibleIndex = Math.max(dates.indexOf(selectedDate) - 1, 0);
    scrollRef.current?.scrollTo({
      x: (contentWidth / dates.length) * firstVisibleIndex,
      animated: false,
    });
  }

  function renderDate(date: CalendarDate): ReactElement {
    const isSelected = date === selectedDate;
    const captionColor = isSelected ? 'navy' : 'textMuted';

    return (
      <SlotOption
        key={date}
        label={formatDate(date, 'dddd D MMMM')}
        isSelected={isSelected}
        onSelect={() => onSelect(date)}
        className="min-w-[58px] rounded-card px-2 py-2.5">
        <AppText variant="caption" color={captionColor}>
          {date === getToday() ? 'Today' : formatDate(date, 'ddd')}
        </AppText>
        <AppText variant="heading" color={isSelected ? 'navy' : 'text'}>
          {formatDate(date, 'D')}
        </AppText>
        <AppText variant="caption" color={captionColor}>
          {formatDate(date, 'MMM')}
        </AppText>
      </SlotOption>
    );
  }

  return (
    <View role="radiogroup" aria-label="Day" className="-mx-6">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToSelectedDate}
        contentContainerStyle={styles.content}>
        {dates.map(renderDate)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: 8, paddingHorizontal: 24 } });
