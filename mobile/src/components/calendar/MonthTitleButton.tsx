import { formatDate, type CalendarDate } from '@zaure/domain/calendarDates';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface MonthTitleButtonProps {
  month: CalendarDate;
  isExpanded: boolean;
  onPress(): void;
}

export function MonthTitleButton({
  month,
  isExpanded,
  onPress,
}: MonthTitleButtonProps): ReactElement {
  const title = formatDate(month, 'MMMM YYYY');

  return (
    <Pressable
      role="button"
      aria-label={`Change month: ${title}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5 active:opacity-60">
      <AppText aria-live="polite" variant="subheading" weight="bold" className="shrink text-center">
        {title}
      </AppText>
      <Icon name={isExpanded ? 'caret-up' : 'caret-down'} size={14} color="brand" />
    </Pressable>
  );
}
