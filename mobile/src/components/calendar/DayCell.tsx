import { formatDate, type CalendarDate } from '@zaure/domain/calendarDates';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../common/AppText';

const VARIANTS = {
  default: { className: 'bg-transparent', color: 'text' },
  today: { className: 'bg-transparent', color: 'brand' },
  muted: { className: 'bg-transparent', color: 'textMuted' },
  disabled: { className: 'bg-transparent', color: 'inputBorder' },
  unavailable: { className: 'bg-transparent', color: 'inputBorder' },
  blocked: { className: 'bg-surfaceSubtle', color: 'textMuted' },
  solid: { className: 'bg-brandSolid', color: 'white' },
  tint: { className: 'bg-brandTint', color: 'brand' },
  warning: { className: 'bg-warningTint', color: 'warning' },
  inverse: { className: 'bg-text', color: 'background' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface DayDisplay {
  variant: keyof typeof VARIANTS;
  /** Follows the date in the accessibility label: "12 March 2027, unavailable". */
  statusLabel?: string;
  /** A short line under the day number: "3 left". */
  caption?: string;
  /** Joined days share one band. */
  isJoinedToPrevious?: boolean;
  isJoinedToNext?: boolean;
  isDisabled?: boolean;
}

interface DayCellProps extends DayDisplay {
  date: CalendarDate;
  onPress(): void;
}

export function DayCell({
  date,
  variant,
  statusLabel,
  caption,
  isJoinedToPrevious = false,
  isJoinedToNext = false,
  isDisabled = false,
  onPress,
}: DayCellProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  const dateLabel = formatDate(date, 'D MMMM YYYY');
  const isStruckThrough = variant === 'unavailable' || variant === 'blocked';
  const isDimmed = isStruckThrough || variant === 'muted' || variant === 'disabled';

  return (
    <Pressable
      role="button"
      aria-label={statusLabel ? `${dateLabel}, ${statusLabel}` : dateLabel}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-[46px] items-center justify-center self-stretch active:opacity-60">
      {/* Cell widths are fractional, so a band overlaps the next cell to leave no gap. */}
      <View
        className={clsx(
          'absolute inset-y-0.5 left-0',
          isJoinedToNext ? '-right-px' : 'right-0 rounded-r-field',
          !isJoinedToPrevious && 'rounded-l-field',
          className
        )}
      />
      <AppText
        weight={isDimmed ? 'medium' : 'bold'}
        color={color}
        className={isStruckThrough ? 'line-through' : 'no-underline'}>
        {formatDate(date, 'D')}
      </AppText>
      {caption !== undefined && (
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="-mt-1">
          {caption}
        </AppText>
      )}
    </Pressable>
  );
}
