/** Inserts a comma between each group of three digits. */
export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 night", "3 nights". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupDigits(String(count))} ${count === 1 ? singular : plural}`;
}

const TITLE_PATTERN =
  /^(alhaja|alhaji|arc|barr|barrister|chief|dr|engr|hajia|hajiya|hon|mallam|miss|mr|mrs|ms|otunba|pastor|prof|rev|sir|the)\.?$/i;

/** Keeps the titles before the name: "Amaka" for Amaka Obi, and "Chief Tunde" for Chief Tunde Bakare. */
export function getFirstName(displayName: string): string {
  const words = displayName.split(/\s+/);
  const nameIndex = words.findIndex((word) => !TITLE_PATTERN.test(word));
  return nameIndex === -1 ? displayName : words.slice(0, nameIndex + 1).join(' ');
}

/** Text copied from a contacts or chat app carries zero-width characters and direction marks. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}

/** Removes the spaces, dots and hyphens that group the digits of a typed or pasted number. */
export function removeSeparators(text: string): string {
  return removeInvisibleCharacters(text).replace(/[\s.-]/g, '');
}
