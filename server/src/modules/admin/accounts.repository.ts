import { MAX_LOOKUP_ACCOUNT_COUNT, type SuspensionReason } from '@zaure/domain/admin';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import type { DB } from '../../lib/database.generated';
import type { BankAccount } from '../../lib/payoutProvider';
import type { UserRow } from '../accounts/users.repository';

export interface AccountRow extends UserRow {
  lastSuspensionReason: SuspensionReason | null;
  payoutAccount: BankAccount | null;
}

function selectAccounts(database: Database): SelectQueryBuilder<DB, 'users', AccountRow> {
  return database
    .selectFrom('users')
    .selectAll('users')
    .select((builder) =>
      jsonObjectFrom(
        builder
          .selectFrom('payoutAccounts')
          .select(['bankCode', 'bankName', 'accountNumber', 'accountName'])
          .whereRef('ownerId', '=', 'users.id')
      ).as('payoutAccount')
    )
    .select((builder) =>
      builder
        .selectFrom('auditEntries')
        .select(sql<SuspensionReason>`details ->> 'suspensionReason'`.as('reason'))
        .whereRef('auditEntries.userId', '=', 'users.id')
        .where('action', '=', 'account_suspended')
        .orderBy('sequenceNumber', 'desc')
        .limit(1)
        .as('lastSuspensionReason')
    );
}

/** `value` is an id, or a normalized email address or phone number. */
export function findAccount(
  database: Database,
  column: 'id' | 'email' | 'phone',
  value: string
): Promise<AccountRow | undefined> {
  return selectAccounts(database).where(column, '=', value).executeTakeFirst();
}

/** Ignores case, accents and word order, and accepts the start of each word. Closest first. */
export function listAccountsByName(database: Database, nameText: string): Promise<AccountRow[]> {
  const searchedName = sql`normalize_search_text(${nameText})`;
  const storedName = sql`normalize_search_text(display_name)`;
  // searchedName has only letters, digits and single spaces: 'ada obi' becomes 'ada:* & obi:*'.
  const prefixQuery = sql`replace(nullif(${searchedName}, ''), ' ', ':* & ') || ':*'`;

  return selectAccounts(database)
    .where(
      sql<boolean>`to_tsvector('simple', ${storedName}) @@ to_tsquery('simple', ${prefixQuery})`
    )
    .where('erasedAt', 'is', null)
    .orderBy(sql`${storedName} <->> ${searchedName}`)
    .limit(MAX_LOOKUP_ACCOUNT_COUNT)
    .execute();
}
