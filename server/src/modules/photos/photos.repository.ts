import {
  expressionBuilder,
  sql,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
} from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database, Transaction } from '../../lib/database';
import type { DB, Photos } from '../../lib/database.generated';

export type PhotoRow = Pick<Selectable<Photos>, 'id' | 'placeholderHash'>;

export interface NewPhoto extends PhotoRow {
  clientId?: string;
}

function buildPhotoSubquery(listingIdColumn: string): SelectQueryBuilder<DB, 'photos', PhotoRow> {
  return expressionBuilder<DB>()
    .selectFrom('photos')
    .select(['photos.id', 'photos.placeholderHash'])
    .where('photos.listingId', '=', sql.ref<string>(listingIdColumn));
}

export function selectPhotos(listingIdColumn: string): RawBuilder<PhotoRow[]> {
  return jsonArrayFrom(buildPhotoSubquery(listingIdColumn).orderBy('photos.position'));
}

export function selectCoverPhoto(listingIdColumn: string): RawBuilder<PhotoRow | null> {
  // A prepared query can use the partial photos_cover_index only when the position is a literal.
  return jsonObjectFrom(
    buildPhotoSubquery(listingIdColumn).where('photos.position', '=', sql.lit(0))
  );
}

export function listPhotos(database: Database, listingId: string): Promise<PhotoRow[]> {
  return database
    .selectFrom('photos')
    .select(['id', 'placeholderHash'])
    .where('listingId', '=', listingId)
    .orderBy('position')
    .execute();
}

export function findPhotoByClientId(
  database: Database,
  listingId: string,
  clientId: string
): Promise<PhotoRow | undefined> {
  return database
    .selectFrom('photos')
    .select(['id', 'placeholderHash'])
    .where('listingId', '=', listingId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

export async function insertPhotos(
  transaction: Transaction,
  listingId: string,
  photos: NewPhoto[],
  firstPosition: number
): Promise<void> {
  if (photos.length === 0) return;
  await transaction
    .insertInto('photos')
    .values(
      photos.map((photo, index) => ({ ...photo, listingId, position: firstPosition + index }))
    )
    .execute();
}

/** `photoIds` names every photo of the listing. */
export async function updatePhotoPositions(
  transaction: Transaction,
  listingId: string,
  photoIds: string[]
): Promise<void> {
  await transaction
    .updateTable('photos')
    .set({ position: sql`array_position(${photoIds}::uuid[], id) - 1` })
    .where('listingId', '=', listingId)
    .execute();
}

export async function deletePhoto(transaction: Transaction, photoId: string): Promise<void> {
  await transaction.deleteFrom('photos').where('id', '=', photoId).execute();
}
