import { preventBreakAfterNumbers, preventBreaks } from '@zaure/mobile/src/lib/noBreakText';

test('preventBreaks replaces every space', () => {
  expect(preventBreaks('Fri 12 Mar')).toBe('Fri\u00A012\u00A0Mar');
});

test('preventBreakAfterNumbers replaces only a space between a number and a word', () => {
  expect(preventBreakAfterNumbers('12 – 15 Mar, 2:00 pm')).toBe('12 – 15\u00A0Mar, 2:00\u00A0pm');
});
