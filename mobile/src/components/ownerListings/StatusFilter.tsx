import type { ListingStatus } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../common/Chip';
import { LISTING_STATUS_DISPLAY } from './ListingStatusBadge';

const STATUS_ORDER: ListingStatus[] = ['verified', 'pending', 'rejected', 'draft', 'paused'];

interface StatusFilterProps {
  /** Undefined selects every status. */
  selectedStatus: ListingStatus | undefined;
  onChange(status: ListingStatus | undefined): void;
}

export function StatusFilter({ selectedStatus, onChange }: StatusFilterProps): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-6 py-1.5">
        <Chip
          label="All"
          isSelected={selectedStatus === undefined}
          onPress={() => onChange(undefined)}
          className="min-w-14"
        />
        {STATUS_ORDER.map((status) => (
          <Chip
            key={status}
            label={LISTING_STATUS_DISPLAY[status].label}
            isSelected={status === selectedStatus}
            onPress={() => onChange(status)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
