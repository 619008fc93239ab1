import { groupDigits } from './text';

export const KOBO_PER_NAIRA = 100;

/** "₦63,000", with kobo only when they are not zero. Avoids Intl, whose output varies by phone. */
export function formatNaira(amountKobo: number): string {
  if (!Number.isSafeInteger(amountKobo) || amountKobo < 0) {
    throw new Error(`amountKobo must be a non-negative safe integer, got ${amountKobo}`);
  }
  const nairaText = groupDigits(String(Math.floor(amountKobo / KOBO_PER_NAIRA)));
  const kobo = amountKobo % KOBO_PER_NAIRA;
  return kobo === 0 ? `₦${nairaText}` : `₦${nairaText}.${String(kobo).padStart(2, '0')}`;
}

const AMOUNT_PATTERN =
  /^(?:₦|ngn|n|#)?\s*(\d+|\d{1,3}(?:[,\s]\d{3})+)(?:\.(\d*))?\s*(k|thousand|m|million|b|bn|billion)?\s*(?:naira)?$/;

/** The power of ten that converts an amount to kobo, by the first letter of its suffix. */
const SUFFIX_EXPONENTS: Record<string, number> = { k: 5, t: 5, m: 8, b: 11 };
const NAIRA_EXPONENT = 2;

export const INVALID_AMOUNT_MESSAGE = 'Enter one amount in naira, like 500,000 or 1.5m.';

/**
 * Converts typed text such as "N500,000" or "1.5m" to kobo by shifting digits, never through a
 * float. Returns undefined for ambiguous text such as "1,5m" or "500.000".
 */
export function parseAmount(text: string): number | undefined {
  const match = AMOUNT_PATTERN.exec(text.trim().toLowerCase());
  if (!match) return undefined;

  const [, wholeDigits = '', fractionDigits = '', suffix = ''] = match;
  const exponent = SUFFIX_EXPONENTS[suffix.charAt(0)] ?? NAIRA_EXPONENT;
  if (fractionDigits.length > exponent) return undefined;

  const amountKobo = Number(wholeDigits.replace(/\D/g, '') + fractionDigits.padEnd(exponent, '0'));
  return Number.isSafeInteger(amountKobo) ? amountKobo : undefined;
}
