import { addToDate, addToInstant, getLagosDate } from '@zaure/domain/calendarDates';
import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../../tests/e2e/support/app';
import { signInSeedUser, signUpTenant } from '../../tests/support/accounts';
import { setClock } from '../../tests/support/control';
import { rescheduleInspection } from '../../tests/support/inspections';
import { captureLoadingAndError, captureScreen, scenario } from './capture';
import { getShowcaseListing } from './showcaseListings';

async function captureAfterText(page, text: string, name: string) {
  await getVisibleText(page, text).evaluate((element) => element.scrollIntoViewIfNeeded());
  await captureScreen(page, name);
}

scenario('inspection request', async ({ page }) => {
  const listing = await getShowcaseListing('Serviced 3-bed flat');
  const user = await signUpTenant();
  await openApp(page, { user, path: `listings/${listing.id}` });
  await captureScreen(page, 'inspection-offer', {
    scrollTarget: getVisibleText(page, 'Listed by'),
  });

  await pressButton(page, 'Request a free inspection');
  await page.getByRole('radio', { name: '11:00 am' }).click();
  await captureScreen(page, 'inspection-request');

  await pressButton(page, /^Request .*11:00 am/);
  await captureAfterText(page, 'Waiting for owner', 'inspection-requested');

  await pressButton(page, 'Message owner');
  const { body } = await user.get('/inspections');
  const date = addToDate(getLagosDate(new Date()), 5, 'day');
  await rescheduleInspection(listing.owner, body.items[0], { date });
  await captureAfterText(page, 'Your turn to answer', 'inspection-chat-counter-offer');

  await pressButton(page, 'Accept time');
  await captureAfterText(page, 'is expecting you', 'inspection-chat-confirmed');

  await pressButton(page, 'Cancel');
  await captureScreen(page, 'inspection-cancel');

  await pressButton(page, 'Cancel inspection');
  await captureAfterText(page, 'You cancelled', 'inspection-chat-cancelled');
});

scenario('inspections of a tenant', async ({ page, context }) => {
  await openApp(page, { user: await signInSeedUser('amaka') });
  await openTab(page, 'Bookings');
  await pressButton(page, /Your inspections/);
  await captureAfterText(page, 'Your turn to answer', 'inspections-upcoming');

  await pressButton(page, /Studio off Herbert Macaulay/);
  await captureAfterText(page, 'Where to meet', 'inspection-confirmed');

  await context.setOffline(true);
  await captureAfterText(page, 'You’re offline', 'inspection-offline');

  await context.setOffline(false);
  await getVisibleText(page, 'You’re offline').waitFor({ state: 'hidden' });
  await pressButton(page, 'Go back');
  await getVisibleText(page, /^Past$/).click();
  await pressButton(page, /Ended/);
  await getButton(page, 'Book this place').waitFor();
  await captureScreen(page, 'inspection-ended');
});

scenario('inspections of an owner', async ({ page }) => {
  await openApp(page, { user: await signInSeedUser('tunde'), mode: 'owner' });
  await captureAfterText(page, 'Offer another time', 'inspections-dashboard');

  await pressButton(page, /Your turn to answer/);
  await captureAfterText(page, 'Do not ask the tenant', 'inspection-unanswered');

  await pressButton(page, 'Offer another time');
  await captureScreen(page, 'inspection-reschedule');
});

scenario('inspection from a link', async ({ page }) => {
  const user = await signInSeedUser('amaka');
  const { body } = await user.get('/inspections');
  await captureLoadingAndError(page, 'inspection', /\/inspections/, () =>
    openApp(page, { user, path: `inspections/${body.items[0].id}` })
  );
});

scenario('past inspections', async ({ page }) => {
  await setClock(addToInstant(new Date(), 6, 'day'));
  await openApp(page, { user: await signInSeedUser('tunde'), mode: 'owner', path: 'inspections' });
  await getVisibleText(page, /^Past$/).click();
  await captureAfterText(page, 'Not answered', 'inspections-past');
});

scenario('inspections while signed out', async ({ page }) => {
  await openApp(page, { path: 'inspections' });
  await captureAfterText(page, 'See it before you pay', 'inspections-signed-out');
});

scenario('no inspections', async ({ page }) => {
  const user = await signUpTenant();
  await captureLoadingAndError(page, 'inspections', /\/inspections/, () =>
    openApp(page, { user, path: 'inspections' })
  );

  await pressButton(page, 'Try again');
  await captureAfterText(page, 'No upcoming inspections', 'inspections-empty');
});
