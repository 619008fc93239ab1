/** Inserts a comma between each group of three digits. */
export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 night", "3 nights". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupDigits(String(count))} ${count === 1 ? singular : plural}`;
}

export function getFirstName(displayName: string): string {
  return displayName.replace(/\s.*/s, '');
}

/** Removes the spaces, dots and hyphens that group the digits of a typed number. */
export function removeSeparators(text: string): string {
  return text.replace(/[\s.-]/g, '');
}
