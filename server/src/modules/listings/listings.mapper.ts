import { getLagosDate, type CalendarDate } from '@zaure/domain/calendarDates';
import {
  listMissingItems,
  type ListingFields,
  type OwnerListing,
  type OwnerListingSummary,
} from '@zaure/domain/listingDrafts';
import type { Listing, ListingSummary } from '@zaure/domain/listings';
import type { LivingConditions } from '@zaure/domain/livingConditions';
import { findAvailableFromDate } from '@zaure/domain/minimumStay';
import type { ServerContext } from '../../lib/context';
import { toPublicUser } from '../accounts/users.mapper';
import { toPhoto } from '../photos/photos.mapper';
import type { ListingDetailRow } from './details.repository';
import type { ListingRow, SubmittedListingRow } from './listings.repository';
import type { ListingSummaryRow } from './summaries.repository';

type SubmittedDetailRow = ListingDetailRow & SubmittedListingRow;

function toAvailableFromDate(
  { clock }: ServerContext,
  row: Pick<ListingDetailRow, 'priceUnit' | 'minPeriodCount' | 'blockedRanges'>
): CalendarDate | null {
  const { priceUnit, minPeriodCount, blockedRanges } = row;
  if (priceUnit === null || blockedRanges.length === 0) return null;
  const today = getLagosDate(clock.getCurrentTime());
  return findAvailableFromDate({ priceUnit, minPeriodCount }, blockedRanges, today) ?? null;
}

function toLivingConditions(row: ListingRow): LivingConditions {
  return {
    gridPowerHours: row.gridPowerHours,
    backupPowerSource: row.backupPowerSource,
    backupPowerHours: row.backupPowerHours,
    meterType: row.meterType,
    waterSource: row.waterSource,
    floodFrequency: row.floodFrequency,
  };
}

export function toListingSummary(context: ServerContext, row: ListingSummaryRow): ListingSummary {
  return {
    id: row.id,
    status: row.status,
    title: row.title,
    type: row.type,
    location: row.location,
    latitude: row.latitude,
    longitude: row.longitude,
    priceKobo: row.priceKobo,
    priceUnit: row.priceUnit,
    minPeriodCount: row.minPeriodCount,
    availableFromDate: toAvailableFromDate(context, row),
    bedroomCount: row.bedroomCount,
    bathroomCount: row.bathroomCount,
    maxGuests: row.maxGuests,
    isFurnished: row.isFurnished,
    gridPowerHours: row.gridPowerHours,
    backupPowerSource: row.backupPowerSource,
    backupPowerHours: row.backupPowerHours,
    ratingAverage: row.ratingAverage,
    ratingCount: row.ratingCount,
    coverPhoto: row.coverPhoto && toPhoto(context, row.coverPhoto),
  };
}

/** Has the approximate pin and no address. */
export function toPublicListing(context: ServerContext, row: SubmittedDetailRow): Listing {
  if (!row.location) throw new Error(`Submitted listing ${row.id} has no location`);
  return {
    ...toListingSummary(context, {
      ...row,
      location: row.location,
      latitude: row.approximateLatitude,
      longitude: row.approximateLongitude,
      coverPhoto: row.photos[0] ?? null,
    }),
    ...toLivingConditions(row),
    reportedPowerHours: row.reportedPowerHours,
    powerReportCount: row.powerReportCount,
    revision: row.revision,
    owner: toPublicUser(context, row.owner),
    description: row.description,
    address: null,
    amenities: row.amenities,
    roomCount: row.roomCount,
    cancellationPolicy: row.cancellationPolicy,
    tourUrl: row.tourUrl,
    photos: row.photos.map((photo) => toPhoto(context, photo)),
  };
}

export function toListingWithAddress(context: ServerContext, row: SubmittedDetailRow): Listing {
  const { address, latitude, longitude } = row;
  return { ...toPublicListing(context, row), address, latitude, longitude };
}

export function toListingFields(row: ListingRow): ListingFields {
  return {
    ...toLivingConditions(row),
    title: row.title,
    type: row.type,
    description: row.description,
    address: row.address,
    locationId: row.locationId,
    latitude: row.latitude,
    longitude: row.longitude,
    priceKobo: row.priceKobo,
    priceUnit: row.priceUnit,
    minPeriodCount: row.minPeriodCount,
    amenities: row.amenities,
    isFurnished: row.isFurnished,
    maxGuests: row.maxGuests,
    bedroomCount: row.bedroomCount,
    bathroomCount: row.bathroomCount,
    roomCount: row.roomCount,
    cancellationPolicy: row.cancellationPolicy,
    tourUrl: row.tourUrl,
  };
}

export function toOwnerListingSummary(
  context: ServerContext,
  row: ListingDetailRow
): OwnerListingSummary {
  return {
    id: row.id,
    status: row.status,
    title: row.title,
    type: row.type,
    location: row.location,
    priceKobo: row.priceKobo,
    priceUnit: row.priceUnit,
    roomCount: row.roomCount,
    coverPhoto: row.photos[0] ? toPhoto(context, row.photos[0]) : null,
    ratingAverage: row.ratingAverage,
    ratingCount: row.ratingCount,
    rejectionReason: row.status === 'rejected' ? row.rejectionReason : null,
    submittedAt: row.submittedAt?.toISOString() ?? null,
    missingItems: listMissingItems(row, row.photos.length),
  };
}

export function toOwnerListing(context: ServerContext, row: ListingDetailRow): OwnerListing {
  return {
    ...toOwnerListingSummary(context, row),
    ...toListingFields(row),
    availableFromDate: toAvailableFromDate(context, row),
    reportedPowerHours: row.reportedPowerHours,
    powerReportCount: row.powerReportCount,
    revision: row.revision,
    owner: toPublicUser(context, row.owner),
    photos: row.photos.map((photo) => toPhoto(context, photo)),
  };
}
