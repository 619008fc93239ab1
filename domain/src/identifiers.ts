import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { string } from 'yup';
import { removeInvisibleCharacters } from './text';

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

// Without +1, the digits of "(704) 555-0142" are also a valid Nigerian number.
const NORTH_AMERICAN_AREA_CODE = /^\([789]\d\d\)/;

function parsePhoneIdentifier(text: string): Identifier | undefined {
  if (NORTH_AMERICAN_AREA_CODE.test(text)) return undefined;
  const phoneNumber = parsePhoneNumberFromString(text, 'NG');
  return phoneNumber?.isValid() ? { kind: 'phone', value: phoneNumber.number } : undefined;
}

export function parseIdentifier(text: string): Identifier | undefined {
  const visibleText = removeInvisibleCharacters(text).trim().toLowerCase();
  if (visibleText.includes('@')) {
    return emailSchema.isValidSync(visibleText) ? { kind: 'email', value: visibleText } : undefined;
  }
  // The international prefix is 009 in Nigeria, but 00 in most other countries.
  return parsePhoneIdentifier(visibleText) ?? parsePhoneIdentifier(visibleText.replace(/^00/, '+'));
}

/** "0803 123 4567" for a Nigerian E.164 number, and "+44 7911 123456" for any other. */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === 'NG'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
