import { sql, type RawBuilder } from 'kysely';
import type { UserRow } from '../accounts/users.repository';

// No match is shorter than the replacement, so a redacted text stays within its length limit.
const REPLACEMENT = '***';
const NATIONAL_NUMBER_LENGTH = 10;

// The ranges are accented letters and tone marks, which [:alnum:] omits in some database locales.
const WORD_CHARACTER_PATTERN = String.raw`[[:alnum:]\u00C0-\u02AF\u0300-\u036F\u1E00-\u1EFF]`;

// Parts of personal and business names that are also capitalized in text that identifies no user.
const COMMON_WORDS = new Set(
  `monday tuesday wednesday thursday friday saturday sunday march april may june august
   the and not god good best great nice new thank welcome lagos abuja nigeria`.split(/\s+/)
);

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function addWordBoundaries(pattern: string): string {
  return `(?<!${WORD_CHARACTER_PATTERN})(?:${pattern})(?!${WORD_CHARACTER_PATTERN})`;
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function isDistinctiveName(name: string): boolean {
  const hasLetter = /\p{L}/u.test(name);
  return (
    hasLetter && [...name].length >= REPLACEMENT.length && !COMMON_WORDS.has(name.toLowerCase())
  );
}

/** For the user's full name, email, and phone number in any spacing. These match in any case. */
function createIdentifierPatterns({ displayName, email, phone }: UserRow): string[] {
  const names = displayName.split(/\s+/);
  const patterns: string[] = [];
  if (names.length > 1) patterns.push(addWordBoundaries(names.map(escapePattern).join('\\s+')));
  if (email) patterns.push(escapePattern(email));
  if (phone) {
    const digits = phone.replace('+', '').slice(-NATIONAL_NUMBER_LENGTH);
    patterns.push(`0?${[...digits].join('[ ().-]*')}`);
  }
  return patterns;
}

/** A single name matches only with a capital, so erasing "Comfort Eze" keeps "in comfort". */
function createSingleNamePatterns({ displayName }: UserRow): string[] {
  return displayName
    .split(/\s+/)
    .filter(isDistinctiveName)
    .flatMap((name) => [
      capitalizeWord(name),
      capitalizeWord(name.toLowerCase()),
      name.toUpperCase(),
    ])
    .map((spelling) => addWordBoundaries(escapePattern(spelling)));
}

function replaceMatches(
  text: RawBuilder<string>,
  patterns: string[],
  flags: 'g' | 'gi'
): RawBuilder<string> {
  if (patterns.length === 0) return text;
  return sql`regexp_replace(${text}, ${patterns.join('|')}, ${REPLACEMENT}, ${flags})`;
}

/** The text of `column`, which another user wrote, without the name and contacts of `user`. */
export function redactIdentity(column: string, user: UserRow): RawBuilder<string> {
  // Identifiers come first, because an email can contain a name.
  const text = replaceMatches(sql.ref(column), createIdentifierPatterns(user), 'gi');
  return replaceMatches(text, createSingleNamePatterns(user), 'g');
}
