import { randomInt } from 'node:crypto';

// Omits 0, 1 and L, which are easy to misread, and vowels, so that no reference spells a word.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 6;

/** "ZR-7K4M2Q". */
export function generateBookingReference(): string {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)]
  );
  return `ZR-${characters.join('')}`;
}
