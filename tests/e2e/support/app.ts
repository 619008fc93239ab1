import type { Page } from '@playwright/test';
import { getServerUrl } from '../../support/apiClient';
import { createStoredState, type LaunchOptions } from '../../support/appState';

/** Starts the app with what it has stored, on Home or from a link. */
export async function restartApp(page: Page, path = '') {
  await page.goto(`${process.env.PREVIEW_URL}/${path}`);
  await page.locator('[role=button], [role=tab]').filter({ visible: true }).first().waitFor();
}

export async function openApp(page: Page, options: LaunchOptions = {}) {
  await page.addInitScript(
    (entries) => {
      const isFirstLoad = window === window.top && !localStorage.getItem('serverUrl');
      if (isFirstLoad) Object.assign(localStorage, entries);
    },
    { ...createStoredState(options), serverUrl: getServerUrl() }
  );
  await restartApp(page, options.path);
}

// A screen stays in the document under the one that covers it, and a sheet comes after its screen.

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
