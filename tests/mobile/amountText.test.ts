import { groupAmountText } from '@zaure/mobile/src/lib/amountText';

test.each([
  ['1500000', '1,500,000'],
  ['1,500,000', '1,500,000'],
  ['25000.50', '25,000.50'],
  ['1.5m', '1.5m'],
  ['1,5m', '1,5m'],
  ['500.000', '500.000'],
])('shows the keystrokes %s as %s', (keystrokes, expectedText) => {
  const text = [...keystrokes].reduce(
    (previousText, key) => groupAmountText(previousText, previousText + key),
    ''
  );

  expect(text).toBe(expectedText);
});

test('regroups after a digit is deleted', () => {
  expect(groupAmountText('1,500,000', '1,500,00')).toBe('150,000');
});

test('keeps the comma of an ambiguous amount that is pasted over another', () => {
  expect(groupAmountText('2,000', '1,5m')).toBe('1,5m');
});
