import {
  listMissingItems,
  type ListingFields,
  type OwnerListing,
  type OwnerListingSummary,
} from '@zaure/domain/listingDrafts';
import type { Listing, ListingSummary } from '@zaure/domain/listings';
import type { ServerContext } from '../../lib/context';
import { toPublicUser } from '../accounts/users.mapper';
import { toPhoto } from '../photos/photos.mapper';
import type { ListingDetailRow } from './details.repository';
import type { ListingRow, SubmittedListingRow } from './listings.repository';
import type { ListingSummaryRow } from './summaries.repository';

type SubmittedDetailRow = ListingDetailRow & SubmittedListingRow;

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
    bedroomCount: row.bedroomCount,
    bathroomCount: row.bathroomCount,
    maxGuests: row.maxGuests,
    isFurnished: row.isFurnished,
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
    title: row.title,
    type: row.type,
    description: row.description,
    address: row.address,
    locationId: row.locationId,
    latitude: row.latitude,
    longitude: row.longitude,
    priceKobo: row.priceKobo,
    priceUnit: row.priceUnit,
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
    revision: row.revision,
    owner: toPublicUser(context, row.owner),
    photos: row.photos.map((photo) => toPhoto(context, photo)),
  };
}
