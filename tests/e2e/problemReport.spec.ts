import { expect } from '@playwright/test';
import { getAdmin } from '../support/accounts';
import { createConfirmedBooking } from '../support/bookings';
import { runJobs, setClock } from '../support/control';
import { createVerifiedListing } from '../support/listings';
import { getRefundedKobo } from '../support/payments';
import { addPayoutAccount, getReceivedKobo } from '../support/payouts';
import { fillField, getVisibleText, openApp, openTab, pressButton } from './support/app';
import { test } from './support/fixtures';

test('a reported problem freezes the payout until an admin refunds', async ({ page, browser }) => {
  const booking = await createConfirmedBooking(await createVerifiedListing());
  const accountNumber = await addPayoutAccount(booking.owner);
  const adminPage = await browser.newPage();

  await test.step('the tenant reports the problem', async () => {
    await openApp(page, { user: booking.tenant, path: `bookings/${booking.id}` });
    await pressButton(page, 'Report a problem');
    await page.getByRole('radio', { name: 'It is not as described' }).click();
    await fillField(page, 'What happened?', 'There is only one bedroom.');
    await pressButton(page, 'Send report');

    await expect(getVisibleText(page, 'We have your report.')).toBeVisible();
  });

  await test.step('the due time passes with no payout', async () => {
    await setClock('2027-03-03T08:00:00Z');
    await runJobs();

    expect(await getReceivedKobo(accountNumber)).toBe(0);
  });

  await test.step('the admin refunds a third of the total', async () => {
    await openApp(adminPage, { user: await getAdmin(), mode: 'admin' });
    await openTab(adminPage, 'Tickets');
    await pressButton(adminPage, /It is not as described/);
    await pressButton(adminPage, 'Refund');
    await fillField(adminPage, 'Amount to refund', '21k');
    await pressButton(adminPage, 'Refund ₦21,000');
    await expect(getVisibleText(page, 'are refunding ₦21,000')).toBeVisible();
    await runJobs();

    expect(await getRefundedKobo(booking.payment)).toBe(21_000_00);
    expect(await getReceivedKobo(accountNumber)).toBe(40_000_00);
  });

  await test.step('the admin resolves the ticket', async () => {
    await pressButton(adminPage, 'Resolve');
    await pressButton(adminPage, 'Resolve ticket');

    await expect(getVisibleText(adminPage, 'Nobody is waiting')).toBeVisible();
    await expect(getVisibleText(page, 'We have marked this as resolved.')).toBeVisible();
  });

  await adminPage.close();
});
