const ZERO_WIDTH_SPACE = '\u200B';

/** For display only. Lets a long address wrap before its punctuation instead of inside a word. */
export function formatEmail(email: string): string {
  return email.replace(/[@._+]/g, `${ZERO_WIDTH_SPACE}$&`);
}
