import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// The rules that also apply on a phone. The others concern HTML documents.
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: AXE_RULES, resultTypes: ['violations'], iframes: false })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any: [check] }) => `${id}: ${check?.message ?? ''} ${html}`)
  );
}

/** The preview gives every Pressable a tabindex. */
function listControlsWithoutRole(page: Page) {
  return page
    .locator('div[tabindex="0"]:not([role], [aria-hidden=true], [aria-hidden=true] *)')
    .filter({ visible: true })
    .evaluateAll((controls) => controls.map((control) => `no role: "${control.textContent}"`));
}

/**
 * Lists text below WCAG AA contrast, and controls that lack a role or a label. axe measures only
 * text on a solid colour. tests/mobile/contrast.test.ts checks the gradient's colours.
 */
export async function listAccessibilityViolations(page: Page) {
  return [...(await listAxeViolations(page)), ...(await listControlsWithoutRole(page))];
}
