import { extractText } from 'unpdf';
import { describe, expect, test } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import { getSuccessBody } from '../../support/apiClient';
import {
  createApartmentListing,
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  requestCancellation,
} from '../../support/bookings';
import { runJobs } from '../../support/control';
import { createVerifiedListing } from '../../support/listings';
import { startPayment } from '../../support/payments';

async function listPdfLines(booking) {
  const content = await getSuccessBody(booking.tenant.get(`/bookings/${booking.id}/receipt.pdf`));
  const { text: pageTexts } = await extractText(new Uint8Array(content));
  return pageTexts.flatMap((pageText) => pageText.split('\n'));
}

test.each(['tenant', 'owner'])('returns the receipt of a paid booking to the %s', async (role) => {
  const booking = await createConfirmedBooking(await createVerifiedListing());

  const response = await booking[role].get(`/bookings/${booking.id}/receipt`);

  expect(response.body).toMatchObject({
    reference: booking.reference,
    tenantName: 'Amaka Obi',
    ownerName: 'Tunde Bakare',
    totalKobo: 63_000_00,
    paymentMethod: 'card',
  });
});

test('omits the street until the owner accepts', async () => {
  const booking = await createRequestedBooking(await createApartmentListing());

  const response = await booking.tenant.get(`/bookings/${booking.id}/receipt`);

  expect(response.body.address).toBe('Ikeja, Lagos');
});

describe.each(['receipt', 'receipt.pdf'])('access to /%s', (resource) => {
  test('responds with 404 to another user', async () => {
    const booking = await createConfirmedBooking(await createVerifiedListing());
    const otherUser = await signUpTenant();

    const response = await otherUser.get(`/bookings/${booking.id}/${resource}`);

    expect(response.status).toBe(404);
  });

  test('responds with 404 while the payment is pending', async () => {
    const booking = await createPendingBooking(await createVerifiedListing());
    await startPayment(booking, 'card');

    const response = await booking.tenant.get(`/bookings/${booking.id}/${resource}`);

    expect(response.status).toBe(404);
  });
});

describe('PDF', () => {
  test('prints every line of the receipt', async () => {
    const booking = await createConfirmedBooking(await createVerifiedListing());

    const lines = await listPdfLines(booking);

    expect(lines).toEqual([
      'Zaure Receipt',
      `Reference ${booking.reference}`,
      '₦63,000',
      'Tenant Amaka Obi',
      'Owner Tunde Bakare',
      'Property Bright 2-bed with a balcony',
      'Address 14 Unity Close, Ikeja, Lagos',
      'Period 1 Mar 2027 – 4 Mar 2027',
      'Paid on 1 Feb 2027, 9:00 am',
      'Paid by Card',
      '₦20,000 × 3 nights ₦60,000',
      'Service fee (5%) ₦3,000',
      'Total paid ₦63,000',
      'This is the whole price. No agency, legal, caution or inspection fee is due.',
      `Payment reference ${booking.payment.providerRef}`,
    ]);
  });

  test.each([
    ['Ọláyẹmí Ṣóyínká', 'Tenant Ọláyẹmí Ṣóyínká'],
    ['Ɗanjuma Ƙasimu', 'Tenant Ɗanjuma Ƙasimu'],
    ['Ɓello Ɗanƙwairo', 'Tenant Ɓello Ɗanƙwairo'],
    ['محمد موسى', 'Tenant محمد موسى'],
    ['Wei 王', 'Tenant Wei \ufffd'],
    ['Amaka 👩🏾‍💻 Obi 🇳🇬', 'Tenant Amaka Obi'],
  ])('prints the name %s with no missing glyph', async (displayName, expectedLine) => {
    const tenant = await signUpTenant({ displayName });
    const booking = await createConfirmedBooking(await createVerifiedListing(), {}, tenant);

    const lines = await listPdfLines(booking);

    expect(lines).toContain(expectedLine);
  });

  test.each(['This booking was cancelled.', 'Refunded on 1 Feb 2027 ₦31,500'])(
    'prints "%s" after a cancellation',
    async (expectedLine) => {
      const listing = await createVerifiedListing({ cancellationPolicy: 'moderate' });
      const booking = await createConfirmedBooking(listing);
      await requestCancellation(booking.tenant, booking);
      await runJobs();

      const lines = await listPdfLines(booking);

      expect(lines).toContain(expectedLine);
    }
  );
});
