import { sql, type RawBuilder } from 'kysely';
import type { UserRow } from '../accounts/users.repository';

// No match is shorter than the replacement, so a redacted text stays within its length limit.
const REPLACEMENT = '***';
const NATIONAL_NUMBER_LENGTH = 10;

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** A PostgreSQL pattern for the user's email, phone number in any spacing, and each of their names. */
function createIdentityPattern({ displayName, email, phone }: UserRow): string {
  const patterns = displayName
    .split(/\s+/)
    .filter((name) => [...name].length >= REPLACEMENT.length)
    .map((name) => `(?<![[:alnum:]])${escapePattern(name)}(?![[:alnum:]])`);
  if (email) patterns.push(escapePattern(email));
  if (phone) {
    const digits = phone.replace('+', '').slice(-NATIONAL_NUMBER_LENGTH);
    patterns.push(`0?${[...digits].join('[ ().-]*')}`);
  }
  return patterns.join('|');
}

/** The text of `column`, which another person wrote, without the name and contacts of `user`. */
export function redactIdentity(column: string, user: UserRow): RawBuilder<string> {
  const pattern = createIdentityPattern(user);
  return sql`regexp_replace(${sql.ref(column)}, ${pattern}, ${REPLACEMENT}, 'gi')`;
}
