import { expect, test } from 'vitest';
import { getFirstName, removeSeparators } from './text';

test.each([
  ['Amaka Obi', 'Amaka'],
  ['Theresa Eze', 'Theresa'],
  ['Chief Tunde Bakare', 'Chief Tunde'],
  ['Dr. Mrs. Ngozi Adeyemi', 'Dr. Mrs. Ngozi'],
  ['The Marlow Hotel', 'The Marlow'],
  ['Alhaji', 'Alhaji'],
])('shortens the name "%s" to "%s"', (displayName, expectedName) => {
  expect(getFirstName(displayName)).toBe(expectedName);
});

test.each(['803 123 4567', '803-123.4567', '\u202a803\u00a0123 4567\u202c'])(
  'keeps only the digits of %j',
  (text) => {
    expect(removeSeparators(text)).toBe('8031234567');
  }
);
