import { randomInt } from 'node:crypto';

// Omits 0, 1 and L, which are easy to misread, and vowels, so that no reference spells a word.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 6;
const CODE_PATTERN = `[${ALPHABET}]{${CODE_LENGTH}}`;
const REFERENCE_INPUT_PATTERN = new RegExp(`(?<=ZR)${CODE_PATTERN}|^${CODE_PATTERN}$`);

/** "ZR-7K4M2Q". */
export function generateBookingReference(): string {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)]
  );
  return `ZR-${characters.join('')}`;
}

/** Accepts any case and separators ("zr 7k4 m2q", "Ref: ZR–7K4M2Q"), and the code alone. */
export function parseBookingReference(text: string): string | undefined {
  const match = REFERENCE_INPUT_PATTERN.exec(text.toUpperCase().replace(/[^A-Z0-9]/g, ''));
  return match ? `ZR-${match[0]}` : undefined;
}
