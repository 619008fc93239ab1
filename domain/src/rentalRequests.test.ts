import { expect, test } from 'vitest';
import { formatBudget } from './rentalRequests';

test.each([
  [500_000_00, '₦500,000'],
  [0, 'Not stated'],
  [null, 'Not stated'],
])('formats a budget of %s kobo as "%s"', (budgetKobo, expectedText) => {
  expect(formatBudget(budgetKobo)).toBe(expectedText);
});
