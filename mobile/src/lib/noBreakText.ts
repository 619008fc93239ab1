/** Keeps `text` on one line, by replacing its spaces with no-break spaces. */
export function preventBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Keeps each number on the line of the word after it, as in "2 guests" and "9 Jan". */
export function preventBreakAfterNumbers(text: string): string {
  return text.replace(/\d [a-z]/gi, preventBreaks);
}
