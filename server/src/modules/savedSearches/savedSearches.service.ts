import {
  MAX_SAVED_SEARCH_COUNT,
  type SavedSearch,
  type SavedSearchInput,
} from '@zaure/domain/savedSearches';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError, HttpError } from '../../lib/httpError';
import { lockUser } from '../accounts/users.repository';
import { resolveSearch } from '../search/criteria.service';
import { toSavedSearch } from './savedSearches.mapper';
import {
  deleteSavedSearch,
  listSavedSearches,
  updateAlertSetting,
  upsertSavedSearch,
} from './savedSearches.repository';

export async function saveSearch(
  context: ServerContext,
  userId: string,
  { isAlertEnabled, ...input }: SavedSearchInput
): Promise<SavedSearch> {
  const { filters, areaScopeIds, streetMatch, now } = await resolveSearch(context, input);
  const streetText = streetMatch?.streetText;
  const values = { userId, filters, areaScopeIds, streetText, isAlertEnabled, createdAt: now };

  return context.database.transaction().execute(async (transaction) => {
    // The row lock prevents concurrent requests from exceeding MAX_SAVED_SEARCH_COUNT.
    await lockUser(transaction, userId);
    const row = await upsertSavedSearch(transaction, values);
    const savedSearches = await listSavedSearches(transaction, userId);
    if (savedSearches.length > MAX_SAVED_SEARCH_COUNT) {
      throw new HttpError(
        409,
        'saved_search_limit',
        `You can save up to ${MAX_SAVED_SEARCH_COUNT} searches. Delete one to save another.`
      );
    }
    return toSavedSearch(row);
  });
}

export async function setSearchAlert(
  { database }: ServerContext,
  userId: string,
  savedSearchId: string,
  isAlertEnabled: boolean
): Promise<SavedSearch> {
  const row = await updateAlertSetting(database, userId, savedSearchId, isAlertEnabled);
  if (!row) throw createNotFoundError('saved search');
  return toSavedSearch(row);
}

export async function removeSavedSearch(
  { database }: ServerContext,
  userId: string,
  savedSearchId: string
): Promise<void> {
  const isDeleted = await deleteSavedSearch(database, userId, savedSearchId);
  if (!isDeleted) throw createNotFoundError('saved search');
}
