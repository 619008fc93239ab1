import { calculateDistanceKm, type Location } from '@zaure/domain/locations';
import type { ReactElement } from 'react';
import type { ListingForm } from '../../hooks/useListingForm';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { LocationField } from '../locations/LocationField';
import { PinField } from './PinField';

/** A pin this close to a newly chosen area stays, since neighbouring area names overlap. */
const PIN_RETENTION_DISTANCE_KM = 2;
/** A pin this far from its area was probably set while the owner was somewhere else. */
const PIN_WARNING_DISTANCE_KM = 25;

export function LocationStep({ form }: { form: ListingForm }): ReactElement {
  const { location, pin } = form.values;
  const mapCenter = pin ?? location;
  const pinDistanceKm = location && pin ? calculateDistanceKm(location, pin) : 0;

  function changeLocation(nextLocation: Location): void {
    const { latitude, longitude } = nextLocation;
    const isPinKept =
      pin !== null &&
      (nextLocation.id === location?.id ||
        calculateDistanceKm(nextLocation, pin) < PIN_RETENTION_DISTANCE_KM);
    form.changeValues({ location: nextLocation, pin: isPinKept ? pin : { latitude, longitude } });
  }

  return (
    <>
      <LocationField
        label="Area or LGA"
        value={location}
        error={form.findError('location')}
        onChange={changeLocation}
      />
      <TextField
        {...form.bindText('address')}
        label="Street address"
        placeholder="House number and street"
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="done"
      />
      {mapCenter ? (
        <PinField
          key={location?.id}
          initialCenter={mapCenter}
          error={form.findError('pin')}
          onChange={(nextPin) => form.changeValues({ pin: nextPin })}
        />
      ) : (
        <Notice icon="map-outline" message="Choose the area, then place the pin on the map." />
      )}
      {pinDistanceKm > PIN_WARNING_DISTANCE_KM && (
        <Notice
          tone="warning"
          message={`The pin is ${Math.round(pinDistanceKm)} km from ${location?.name}. Check that it is on the property.`}
        />
      )}
    </>
  );
}
