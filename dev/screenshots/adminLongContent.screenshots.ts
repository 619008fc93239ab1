import { addToInstant, getLagosDate } from '@zaure/domain/calendarDates';
import { getCheckInTime } from '@zaure/domain/stays';
import {
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../../tests/e2e/support/app';
import { getAdmin, signUpOwner, signUpTenant } from '../../tests/support/accounts';
import { refundBooking, suspendAccount } from '../../tests/support/admin';
import { createConfirmedBooking } from '../../tests/support/bookings';
import { runJobs, setClock } from '../../tests/support/control';
import { createVerifiedListing, editListing } from '../../tests/support/listings';
import { blockUser, createReport } from '../../tests/support/moderation';
import { setRefundOutcome } from '../../tests/support/payments';
import { addPayoutAccount } from '../../tests/support/payouts';
import { requestDeletion, requestErasure } from '../../tests/support/privacy';
import { reportProblem } from '../../tests/support/tickets';
import { captureScreen, scenario } from './capture';
import { LONG_EMAIL, LONG_LISTING_INPUT, LONG_NAME } from './longContent';

let listing;
let booking;

scenario.beforeEach(async () => {
  const owner = await signUpOwner({ displayName: LONG_NAME, identifier: LONG_EMAIL });
  const tenant = await signUpTenant({ displayName: LONG_NAME });
  const stay = { startDate: getLagosDate(new Date()), periodCount: 1 };
  listing = await createVerifiedListing(LONG_LISTING_INPUT, owner);
  booking = await createConfirmedBooking(listing, stay, tenant);
  await addPayoutAccount(owner);
});

scenario('long content: a problem as an admin', async ({ page }) => {
  await reportProblem(booking);
  await openApp(page, { user: await getAdmin(), mode: 'admin' });
  await openTab(page, 'Tickets');
  await captureScreen(page, 'admin-tickets-long', {
    scrollTarget: getButton(page, /The gate is locked/),
  });

  await pressButton(page, /The gate is locked/);
  await getButton(page, 'Refund').waitFor();
  await captureScreen(page, 'admin-ticket-long');

  await pressButton(page, /penthouse/);
  await getButton(page, 'Copy reference').waitFor();
  await captureScreen(page, 'admin-booking-long', {
    scrollTarget: getVisibleText(page, 'Owner’s payout'),
  });

  await pressButton(page, 'Refund');
  await pressButton(page, 'Full refund');
  await captureScreen(page, 'admin-refund-long');
});

scenario('long content: a problem as its tenant', async ({ page }) => {
  await reportProblem(booking);
  await refundBooking(booking, booking.totalKobo);
  await blockUser(booking.tenant, booking.owner);
  await openApp(page, { user: booking.tenant, path: 'help' });
  await getButton(page, /New reply/).waitFor();
  await captureScreen(page, 'help-long');

  await restartApp(page, 'notifications');
  await getButton(page, 'Mark all as read').waitFor();
  await captureScreen(page, 'notifications-long');

  await restartApp(page, 'blocked-people');
  await getButton(page, 'Unblock').waitFor();
  await captureScreen(page, 'blocked-people-long');
});

scenario('long content: verification and moderation', async ({ page }) => {
  await createReport(booking.tenant, 'listing', listing);
  await editListing(listing, { priceKobo: 999_999_999_00 });
  await openApp(page, { user: await getAdmin(), mode: 'admin' });
  await captureScreen(page, 'verification-queue-long', {
    scrollTarget: getButton(page, /penthouse/),
  });

  await pressButton(page, /penthouse/);
  await getButton(page, 'Reject').waitFor();
  await captureScreen(page, 'verification-long');

  await pressButton(page, 'Go back');
  await openTab(page, 'Moderation');
  // The list renders the last report only once the previous one is in view.
  await getVisibleText(page, 'Untrue or misleading').scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-long', {
    scrollTarget: getVisibleText(page, `Reported by ${LONG_NAME}`),
  });
});

scenario('long content: accounts', async ({ page }) => {
  await setRefundOutcome(booking.payment, 'failed');
  await refundBooking(booking, booking.totalKobo);
  await requestDeletion(booking.owner);
  await runJobs();
  await openApp(page, { user: await getAdmin(), mode: 'admin' });
  await openTab(page, 'Accounts');

  const buttonNamesByScreenshot = {
    'admin-failed-refunds-long': /Failed refunds/,
    'deletion-queue-long': /Deletion requests/,
    'admin-audit-log-long': /Audit log/,
  };
  for (const [screenshotName, buttonName] of Object.entries(buttonNamesByScreenshot)) {
    await pressButton(page, buttonName);
    await getButton(page, /Chukwuemeka/).waitFor();
    await captureScreen(page, screenshotName);
    await pressButton(page, 'Go back');
  }

  await fillField(page, 'Find a person or a booking', LONG_EMAIL);
  await getButton(page, /Chukwuemeka/).waitFor();
  await captureScreen(page, 'admin-lookup-long');

  await pressButton(page, /Chukwuemeka/);
  await getButton(page, 'Listings').waitFor();
  await captureScreen(page, 'admin-account-long');
});

scenario('long content: the held payout of an erased owner', async ({ page }) => {
  await setClock(addToInstant(getCheckInTime(booking.startDate), 12, 'hour'));
  await requestDeletion(booking.owner);
  await suspendAccount(booking.owner);
  await requestErasure(booking.owner);
  await openApp(page, { user: await getAdmin(), mode: 'admin', path: 'notifications' });
  await getButton(page, /Money owed/).waitFor();
  await captureScreen(page, 'notifications-admin');

  await pressButton(page, /Money owed/);
  await getVisibleText(page, 'suspension holds').waitFor();
  await captureScreen(page, 'admin-ticket-erased');

  await pressButton(page, /See account/);
  await getButton(page, 'Release payouts').waitFor();
  await captureScreen(page, 'admin-account-erased');

  await pressButton(page, 'Release payouts');
  await captureScreen(page, 'admin-account-release');
});
