import { OWNER_RESPONSE_HOURS } from '@zaure/domain/bookings';
import { LISTING_TYPES, type ListingType } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../common/Notice';
import { OptionRow } from '../common/OptionRow';
import { LISTING_TYPE_DISPLAY } from '../listings/listingLabels';

const TYPE_EXPLANATIONS: Record<ListingType, { summary: string; bookingRule: string }> = {
  shortlet: {
    summary: 'A furnished home for nights or weeks',
    bookingRule: 'Guests book any free date and are confirmed as soon as they pay.',
  },
  apartment: {
    summary: 'A flat, house or self-contain to live in',
    bookingRule: `Tenants pay first. You then have ${OWNER_RESPONSE_HOURS} hours to accept or decline.`,
  },
  hotel: {
    summary: 'One type of room in your hotel',
    bookingRule: 'List each room type once. Guests can book a date until all its rooms are taken.',
  },
};

interface TypeOptionsProps {
  value: ListingType | null;
  error: string | undefined;
  onChange(type: ListingType): void;
}

export function TypeOptions({ value, error, onChange }: TypeOptionsProps): ReactElement {
  return (
    <>
      <View role="radiogroup" aria-label="Property type" className="gap-3">
        {LISTING_TYPES.map((type) => (
          <OptionRow
            key={type}
            icon={LISTING_TYPE_DISPLAY[type].icon}
            title={LISTING_TYPE_DISPLAY[type].label}
            subtitle={TYPE_EXPLANATIONS[type].summary}
            isSelected={type === value}
            onSelect={() => onChange(type)}
          />
        ))}
      </View>
      {value && <Notice icon="calendar-outline" message={TYPE_EXPLANATIONS[value].bookingRule} />}
      {error && <Notice tone="danger" message={error} />}
    </>
  );
}
