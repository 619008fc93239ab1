import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import { getAdmin, signInSeedUser } from '../../tests/support/accounts';
import { getAsAdmin, postAsAdmin } from '../../tests/support/admin';
import { blockUser, createReport, hideReview } from '../../tests/support/moderation';
import { eraseUser } from '../../tests/support/privacy';
import { createRentalRequest } from '../../tests/support/rentalRequests';
import { getSeedListing } from '../seed/listings';
import { captureLoadingAndError, captureScreen, scenario } from './capture';

async function getChatPath(tenant) {
  const { body } = await tenant.get('/conversations');
  const { id } = body.items.find(({ listing }) => listing?.title === '2-bed near the lagoon');
  return `conversations/${id}`;
}

async function openChatWithTunde(page) {
  const amaka = await signInSeedUser('amaka');
  await openApp(page, { user: amaka, path: await getChatPath(amaka) });
}

scenario('reporting', async ({ page }) => {
  await openChatWithTunde(page);
  await pressButton(page, 'More options');
  await captureScreen(page, 'report-chat-menu');

  await pressButton(page, 'Report a message');
  await captureScreen(page, 'report-message-choice');

  await pressButton(page, /generator/);
  await page.getByRole('radio', { name: 'Something else' }).click();
  await pressButton(page, 'Send report');
  await getVisibleText(page, 'Tell us what is wrong.').waitFor();
  await captureScreen(page, 'report-invalid');

  await pressButton(page, 'Change the reason');
  await page.getByRole('radio', { name: /Extra fees/ }).click();
  await captureScreen(page, 'report');
});

scenario('reporting a listing or a review', async ({ page, server }) => {
  const listing = await getSeedListing(server, '2-bed near the lagoon');
  await openApp(page, { user: await signInSeedUser('amaka'), path: `listings/${listing.id}` });
  await getButton(page, /Show all \d+ reviews/).waitFor();
  await captureScreen(page, 'report-listing-button', {
    scrollTarget: getButton(page, 'Report this listing'),
  });

  await pressButton(page, 'Report this listing');
  await captureScreen(page, 'report-listing');

  await restartApp(page, `listings/${listing.id}/reviews`);
  await getButton(page, 'Report this review').waitFor();
  await captureScreen(page, 'report-review-buttons');

  await pressButton(page, 'Report this review');
  await captureScreen(page, 'report-review');
});

scenario('blocking', async ({ page }) => {
  await openChatWithTunde(page);
  await pressButton(page, 'More options');
  await pressButton(page, 'Block Tunde');
  await captureScreen(page, 'block-confirmation');

  await pressButton(page, 'Block');
  await getVisibleText(page, 'You blocked Tunde').waitFor();
  await captureScreen(page, 'block-chat');

  await restartApp(page, 'blocked-people');
  await getVisibleText(page, 'Segun Afolabi').waitFor();
  await captureScreen(page, 'blocked-people');
});

scenario('chat of a blocked user', async ({ page }) => {
  await blockUser(await signInSeedUser('tunde'), await signInSeedUser('amaka'));
  await openChatWithTunde(page);
  await getVisibleText(page, 'You cannot message Tunde').waitFor();
  await captureScreen(page, 'block-chat-blocked');
});

scenario('chat with an erased user', async ({ page }) => {
  const amaka = await signInSeedUser('amaka');
  const path = await getChatPath(amaka);
  await eraseUser(amaka);
  await openApp(page, { user: await signInSeedUser('tunde'), path });
  await getVisibleText(page, 'This person has left Zaure').waitFor();
  await captureScreen(page, 'deletion-chat');
});

scenario('blocked people with no data', async ({ page }) => {
  const user = await signInSeedUser('zainab');
  await captureLoadingAndError(page, 'blocked-people', /blocked-users/, () =>
    openApp(page, { user, path: 'blocked-people' })
  );
  await pressButton(page, 'Try again');
  await getVisibleText(page, 'You have not blocked anyone').waitFor();
  await captureScreen(page, 'blocked-people-empty');
});

scenario('moderation', async ({ page }) => {
  const note = 'Fast loans for landlords, no collateral. Message me for details.';
  const rentalRequest = await createRentalRequest({ note }, await signInSeedUser('segun'));
  await createReport(await signInSeedUser('tunde'), 'rental_request', rentalRequest, {
    reason: 'spam',
  });
  await hideReview((await getAsAdmin('/reviews')).items[1]);
  await openApp(page, { user: await getAdmin(), mode: 'admin' });
  await openTab(page, 'Moderation');
  await getButton(page, 'Uphold').waitFor();
  await captureScreen(page, 'moderation');

  await pressButton(page, 'Uphold');
  await captureScreen(page, 'moderation-uphold');

  await pressButton(page, 'Not now');
  await getVisibleText(page, note).scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-scrolled', { scrollTarget: getVisibleText(page, note) });

  await pressButton(page, 'Take down');
  await captureScreen(page, 'moderation-takedown');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: 'Reviews' }).click();
  await getButton(page, 'Restore').waitFor();
  await captureScreen(page, 'moderation-reviews');
});

scenario('moderation with no data', async ({ page }) => {
  for (const { id } of (await getAsAdmin('/reports')).items) {
    await postAsAdmin(`/reports/${id}/dismiss`);
  }
  await openApp(page, { user: await getAdmin(), mode: 'admin' });
  await captureLoadingAndError(page, 'moderation', /admin\/reports/, () =>
    openTab(page, 'Moderation')
  );
  await pressButton(page, 'Try again');
  await getVisibleText(page, 'No open reports').waitFor();
  await captureScreen(page, 'moderation-empty');
});
