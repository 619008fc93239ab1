import { formatDate } from '@zaure/domain/calendarDates';
import { formatLocation } from '@zaure/domain/locations';
import type { RentalRequest } from '@zaure/domain/rentalRequests';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Menu } from '../common/Menu';
import { FURNISHING_LABELS } from '../listings/listingLabels';

interface FactRowProps {
  icon: IconName;
  label: string;
  value: string;
}

function FactRow({ icon, label, value }: FactRowProps): ReactElement {
  return (
    <View accessible className="flex-row gap-3 py-2.5">
      <View className="pt-2">
        <Icon name={icon} color="brand" />
      </View>
      <View className="flex-1">
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText weight="semibold">{value}</AppText>
      </View>
    </View>
  );
}

export function RequestFacts({ rentalRequest }: { rentalRequest: RentalRequest }): ReactElement {
  const { location, locationText, moveInDate, furnishing, note } = rentalRequest;

  return (
    <Menu>
      <FactRow icon="map-outline" label="LGA or area" value={formatLocation(location)} />
      <FactRow
        icon="location-outline"
        label="Location"
        value={locationText || `Anywhere in ${location.name}`}
      />
      <FactRow
        icon="calendar-outline"
        label="Move-in date"
        value={moveInDate ? formatDate(moveInDate, 'dddd D MMMM YYYY') : 'Flexible'}
      />
      <FactRow icon="cube-outline" label="Furnishing" value={FURNISHING_LABELS[furnishing]} />
      {note !== '' && <FactRow icon="document-text-outline" label="Note" value={note} />}
    </Menu>
  );
}
