import { addToDate, getLagosDate } from '@zaure/domain/calendarDates';
import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../../tests/e2e/support/app';
import { openCheckout } from '../../tests/e2e/support/checkout';
import { signUpOwner, signUpTenant } from '../../tests/support/accounts';
import {
  createApartmentListing,
  createConfirmedBooking,
  createRequestedBooking,
  requestDecline,
} from '../../tests/support/bookings';
import { runJobs, setClock } from '../../tests/support/control';
import { createAcceptedInspection } from '../../tests/support/inspections';
import { getPendingPayment, setPaymentOutcome } from '../../tests/support/payments';
import { createRentalRequest, createRentalResponse } from '../../tests/support/rentalRequests';
import { captureScreen, scenario } from './capture';
import { LONG_LISTING_INPUT, LONG_NAME } from './longContent';
import { FREE_RANGE } from './showcaseListings';

const STAY = { startDate: FREE_RANGE.startDate, periodCount: 3 };

let listing;
let tenant;

scenario.beforeEach(async () => {
  // On a running clock the fake provider would complete a transfer between two captures.
  await setClock(new Date());
  tenant = await signUpTenant({ displayName: LONG_NAME });
  listing = await createApartmentListing(
    { ...LONG_LISTING_INPUT, priceUnit: 'year', cancellationPolicy: 'moderate' },
    await signUpOwner({ displayName: LONG_NAME })
  );
});

scenario('long content: checkout', async ({ page }) => {
  await openCheckout(page, listing, tenant, FREE_RANGE);
  await captureScreen(page, 'checkout-long');

  await pressButton(page, /^Pay ₦/);
  await page.getByRole('radio', { name: 'Bank transfer' }).click();
  await captureScreen(page, 'payment-methods-long');

  await pressButton(page, 'Pay by bank transfer');
  await page.getByText('Waiting for your transfer').waitFor();
  await captureScreen(page, 'payment-transfer-long');

  await pressButton(page, 'Close');
  await captureScreen(page, 'booking-unpaid-long');

  await setPaymentOutcome(await getPendingPayment(tenant), 'succeeded');
  await page.getByText('Request sent').waitFor();
  await captureScreen(page, 'booking-requested-long');
});

scenario('long content: tenant bookings', async ({ page }) => {
  await createConfirmedBooking(listing, STAY, tenant);
  await openApp(page, { user: tenant });
  await openTab(page, 'Bookings');
  await getButton(page, /Confirmed/).waitFor();
  await captureScreen(page, 'bookings-long');

  await pressButton(page, /Confirmed/);
  await captureScreen(page, 'booking-long');

  await captureScreen(page, 'booking-amounts-long', {
    scrollTarget: getVisibleText(page, 'Listed by'),
  });

  await pressButton(page, 'Cancel booking');
  await captureScreen(page, 'booking-cancel-sheet-long');
});

scenario('long content: payments history', async ({ page }) => {
  await requestDecline(await createRequestedBooking(listing, STAY, tenant));
  await runJobs();
  await openApp(page, { user: tenant, path: 'payments' });
  await getButton(page, /Refunded/).waitFor();
  await captureScreen(page, 'transactions-tenant-long');

  await pressButton(page, /Refunded/);
  await page.getByText('Total paid').waitFor();
  await captureScreen(page, 'receipt-long');

  await captureScreen(page, 'receipt-amounts-long', {
    scrollTarget: getButton(page, 'View booking'),
  });
});

scenario('long content: chat and inspection', async ({ page }) => {
  const date = addToDate(getLagosDate(new Date()), 5, 'day');
  await createAcceptedInspection({ listing, tenant, date });
  await openApp(page, { user: tenant });
  await openTab(page, 'Inbox');
  await getButton(page, /^Olúwadámilọ́lá/).waitFor();
  await captureScreen(page, 'inbox-long');

  await pressButton(page, /^Olúwadámilọ́lá/);
  await getVisibleText(page, 'is expecting you').waitFor();
  await captureScreen(page, 'chat-long');

  await pressButton(page, /^Inspection: /);
  await getVisibleText(page, 'Where to meet').waitFor();
  await captureScreen(page, 'inspection-long');
});

scenario('long content: rental request', async ({ page }) => {
  const rentalRequest = await createRentalRequest({ budgetKobo: listing.priceKobo }, tenant);
  await createRentalResponse(rentalRequest, listing);
  await openApp(page, { user: tenant, path: 'rental-requests' });
  await getButton(page, /1 response/).waitFor();
  await captureScreen(page, 'requests-tenant-long');

  await pressButton(page, /1 response/);
  await getButton(page, /^Reply to/).waitFor();
  await captureScreen(page, 'request-responses-long');
});
