import { expect, test } from 'vitest';
import { formatPhoneNumber, parseIdentifier } from './identifiers';

test.each([
  '0803 123 4567',
  '0803-123-4567',
  '803 123 4567',
  '+234 (0) 803 123 4567',
  '2348031234567',
  '\u202a+234 803 123 4567\u202c',
])('normalizes the phone number "%s" to E.164', (text) => {
  expect(parseIdentifier(text)).toEqual({ kind: 'phone', value: '+2348031234567' });
});

test.each([
  ['+1 (312) 555-0142', '+13125550142'],
  ['009 44 7400 123456', '+447400123456'],
  ['0044 7400 123456', '+447400123456'],
  ['00971 50 123 4567', '+971501234567'],
])('normalizes the foreign phone number "%s" to %s', (text, expectedValue) => {
  expect(parseIdentifier(text)).toEqual({ kind: 'phone', value: expectedValue });
});

test('rejects a North American number with no country code', () => {
  expect(parseIdentifier('(704) 555-0142')).toBeUndefined();
});

test('normalizes an email address', () => {
  expect(parseIdentifier(' Amaka@Example.COM ')).toEqual({
    kind: 'email',
    value: 'amaka@example.com',
  });
});

test.each(['080312345678', 'amaka', 'amaka@gmail', ''])('rejects the identifier "%s"', (text) => {
  expect(parseIdentifier(text)).toBeUndefined();
});

test.each([
  ['+2348031234567', '0803 123 4567'],
  ['+13125550142', '+1 312 555 0142'],
])('formats %s as "%s"', (phone, expectedText) => {
  expect(formatPhoneNumber(phone)).toBe(expectedText);
});
