import type { Page } from '@playwright/test';
import path from 'node:path';
import { fillField, getButton, openApp, pressButton } from './app';
import { chooseLocation } from './locations';

export const UPLOAD_URL_PATTERN = /\/photos\?clientId=/;

const IMAGE_DIRECTORY = path.join(import.meta.dirname, '../../../dev/seed/images');

export async function openEditorStep(page: Page, listing, stepName: RegExp) {
  await openApp(page, { user: listing.owner, mode: 'owner', path: `owner/listings/${listing.id}` });
  await pressButton(page, stepName);
}

export async function chooseArea(page: Page, name: string) {
  await pressButton(page, /^Area or LGA/);
  await chooseLocation(page, name);
}

/** Each name is a sample image's file name without its extension. */
export async function pickPhotos(page: Page, imageNames: string[]) {
  await pressButton(page, 'Add photos');
  const pendingFileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from your photos');
  const fileChooser = await pendingFileChooser;
  await fileChooser.setFiles(imageNames.map((name) => path.join(IMAGE_DIRECTORY, `${name}.jpg`)));
}

/** Goes from the editor's first step to its review, for a listing in Ikeja. */
export async function completeEditorSteps(page: Page, { typeLabel, title, imageNames, priceText }) {
  await page.getByRole('radio', { name: typeLabel }).click();
  await pressButton(page, 'Next');

  await chooseArea(page, 'Ikeja');
  await fillField(page, 'Street address', '14 Unity Close');
  await pressButton(page, 'Next');

  await fillField(page, 'Title', title);
  await fillField(page, 'Description', 'A quiet flat with steady power.');
  await pressButton(page, 'Next');

  await pickPhotos(page, imageNames);
  await getButton(page, `Move photo ${imageNames.length}`).waitFor();
  await pressButton(page, 'Next');

  await fillField(page, 'Your price', priceText);
  await pressButton(page, 'Next');
}

export async function confirmAndSubmit(page: Page) {
  await page.getByRole('checkbox', { name: 'I will not ask for any agency' }).click();
  await pressButton(page, 'Submit');
}
