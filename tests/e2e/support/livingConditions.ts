import type { Page } from '@playwright/test';

export function pressAnswer(page: Page, question: string, answer: string) {
  return page
    .getByRole('group', { name: question })
    .getByRole('checkbox', { name: answer, exact: true })
    .click();
}
