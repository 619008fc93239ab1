import type { Page } from '@playwright/test';

/** Lists words and amounts that are split across lines, and amounts that are cut off. */
export function listLayoutViolations(page: Page) {
  return page
    .locator('[dir=auto]:not([aria-hidden=true] *)')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      // A link, or a run of more than 20 letters, cannot fit on one line.
      const WORD_PATTERN =
        /₦[\d,.]+|(?<![\p{L}\p{M}\d]|:\/\/\S*)[\p{L}\p{M}\d]{2,20}(?![\p{L}\p{M}\d])/gu;

      function listSplitWords(textNode: Node) {
        return [...textNode.textContent.matchAll(WORD_PATTERN)]
          .filter((match) => {
            const range = new Range();
            range.setStart(textNode, match.index);
            range.setEnd(textNode, match.index + match[0].length);
            return new Set([...range.getClientRects()].map((line) => line.top)).size > 1;
          })
          .map(([word]) => `"${word}" is split across lines in "${textNode.textContent}"`);
      }

      function isTruncatedAmount(element: Element) {
        return /^[+−]?₦/.test(element.textContent) && element.scrollWidth > element.clientWidth + 1;
      }

      const textNodes = elements
        .flatMap((element) => [...element.childNodes])
        .filter((node) => node.nodeType === Node.TEXT_NODE);
      return [
        ...textNodes.flatMap(listSplitWords),
        ...elements.filter(isTruncatedAmount).map((amount) => `"${amount.textContent}" is cut off`),
      ];
    });
}
