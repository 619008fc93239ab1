/** Keeps each number on the line of the word after it, as in "2 guests" and "9 Jan". */
export function preventBreakAfterNumbers(text: string): string {
  return text.replace(/(\d) (?=[a-z])/gi, '$1\u00A0');
}
