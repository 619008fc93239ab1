import { formatNaira } from '@zaure/domain/money';
import { groupDigits } from '@zaure/domain/text';

/** The text that an AmountField shows for an amount: "1,500,000", or "" for none. */
export function formatAmountText(amountKobo: number | null | undefined): string {
  return typeof amountKobo === 'number' ? formatNaira(amountKobo).replace('₦', '') : '';
}

function countCommas(text: string): number {
  return text.split(',').length - 1;
}

function regroupLeadingDigits(text: string): string {
  return text.replace(/^[\d,]+/, (digits) => groupDigits(digits.replaceAll(',', '')));
}

function isSingleCharacterEdit(firstText: string, secondText: string): boolean {
  const [shorter, longer] =
    firstText.length < secondText.length ? [firstText, secondText] : [secondText, firstText];
  return [...longer].some(
    (_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter
  );
}

/**
 * Groups the digits of nextText. Only commas that this function inserted are moved: one that the
 * user typed or pasted may be a decimal mark ("1,5m"), so that text is left for parseAmount to check.
 */
export function groupAmountText(previousText: string, nextText: string): string {
  const hasOnlyInsertedCommas =
    previousText === regroupLeadingDigits(previousText) &&
    isSingleCharacterEdit(previousText, nextText) &&
    countCommas(nextText) <= countCommas(previousText);
  const canRegroup = countCommas(nextText) === 0 || hasOnlyInsertedCommas;
  return canRegroup ? regroupLeadingDigits(nextText) : nextText;
}
