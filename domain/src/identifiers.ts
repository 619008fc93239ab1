import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { string } from 'yup';

/** A normalized sign-in identifier: a lower-case email address or an E.164 phone number. */
export interface Identifier {
  kind: 'email' | 'phone';
  value: string;
}

// yup's email rule alone accepts a host with no top-level domain.
const emailSchema = string()
  .required()
  .email()
  .matches(/\.[a-z]{2,}$/);

// Text copied from a contacts app carries zero-width characters and direction marks.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export function parseIdentifier(text: string): Identifier | undefined {
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();
  if (visibleText.includes('@')) {
    return emailSchema.isValidSync(visibleText) ? { kind: 'email', value: visibleText } : undefined;
  }
  const phoneNumber = parsePhoneNumberFromString(visibleText, 'NG');
  return phoneNumber?.isValid() ? { kind: 'phone', value: phoneNumber.number } : undefined;
}

/** "0803 123 4567" for a Nigerian E.164 number, and "+44 7911 123456" for any other. */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === 'NG'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
