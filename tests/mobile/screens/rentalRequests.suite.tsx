import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { signUpOwner, signUpTenant } from '../../support/accounts';
import { createVerifiedListing } from '../../support/listings';
import {
  closeRentalRequest,
  createRentalRequest,
  createRentalResponse,
} from '../../support/rentalRequests';
import { fillField, pressButton, pressControl, renderApp } from '../support/app';

async function openRequestForm() {
  await renderApp({ user: await signUpTenant(), path: 'rental-requests' });
  await pressButton('Post a request');
}

async function openOwnRequest() {
  const rentalRequest = await createRentalRequest();
  await renderApp({ user: rentalRequest.tenant, path: `rental-requests/${rentalRequest.id}` });
  await screen.findByText('Waiting for owners');
  return rentalRequest;
}

describe('the native date picker', () => {
  async function openDatePicker() {
    await openRequestForm();
    await pressButton(/^Move-in date/);
    return screen.findByTestId('date-time-picker');
  }

  /** Android's dialog has its own buttons. The iOS picker is confirmed in the app's sheet. */
  async function confirmDate(picker, date: Date) {
    await act(async () => fireEvent(picker, 'valueChange', {}, date));
    if (Platform.OS === 'ios') await pressButton('Done');
  }

  async function cancelPicker(picker) {
    if (Platform.OS === 'ios') await pressButton('Close');
    else await act(async () => fireEvent(picker, 'dismiss'));
  }

  test('offers the days from today in Lagos to 18 months ahead', async () => {
    const picker = await openDatePicker();

    expect(picker.props).toMatchObject({
      minimumDate: new Date('2027-02-01T00:00'),
      maximumDate: new Date('2028-08-01T00:00'),
    });
  });

  test('returns the day on the phone when it is already the next day in UTC', async () => {
    const picker = await openDatePicker();

    await confirmDate(picker, new Date('2027-03-20T23:30'));

    expect(await screen.findByText('20 March 2027')).toBeOnTheScreen();
  });

  test('closes without a date when cancelled', async () => {
    const picker = await openDatePicker();

    await cancelPicker(picker);

    expect(screen.queryByTestId('date-time-picker')).not.toBeOnTheScreen();
    expect(screen.getByText('Choose a date')).toBeOnTheScreen();
  });
});

describe('the request form', () => {
  test.each([
    ['500k-1m', 'Enter one amount in naira, like 500,000 or 1.5m.'],
    ['2bn', 'Enter ₦1,000,000,000 or less for your budget.'],
  ])('explains why the budget %s is refused', async (budgetText, expectedMessage) => {
    await openRequestForm();

    await fillField('Budget (optional)', budgetText);
    await pressButton('Post request');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['', 'A night'],
    ['2m', 'A year'],
  ])(
    'with the budget "%s" has the period "%s" after a change to Hotel',
    async (budgetText, expectedPeriod) => {
      await openRequestForm();
      await fillField('Budget (optional)', budgetText);

      await pressControl('radio', 'Hotel');

      expect(screen.getByRole('radio', { name: expectedPeriod })).toBeChecked();
    }
  );
});

describe('a tenant', () => {
  test('sees a response arrive', async () => {
    const rentalRequest = await openOwnRequest();

    await createRentalResponse(rentalRequest);

    expect(await screen.findByText('I have a flat for you.')).toBeOnTheScreen();
  });

  test('can post a closed request again with the same values', async () => {
    const { tenant } = await openOwnRequest();
    await pressButton('Close request');
    await pressButton('Yes, close it');

    await pressButton('Post it again');
    await pressButton('Post request');
    await screen.findByText('Waiting for owners');

    expect((await tenant.get('/me/rental-requests')).body.items).toMatchObject([
      { status: 'open', budgetKobo: 500_000_00, budgetUnit: 'month', note: 'Moving for work.' },
      { status: 'closed' },
    ]);
  });
});

describe('an owner', () => {
  test('filters by the LGA of a listing', async () => {
    const { owner, location } = await createVerifiedListing();
    await createRentalRequest({ note: 'For Lekki' });
    await createRentalRequest({ note: 'For Ikeja', locationId: location.id });
    await renderApp({ user: owner, mode: 'owner', path: 'owner/rental-requests' });
    await screen.findByText('For Lekki');

    await pressControl('checkbox', 'Ikeja');

    expect(await screen.findByText('For Ikeja')).toBeOnTheScreen();
    expect(screen.queryByText('For Lekki')).not.toBeOnTheScreen();
  });

  test('reads a budget of zero as "Not stated"', async () => {
    const { id } = await createRentalRequest({ budgetKobo: 0 });

    await renderApp({ user: await signUpOwner(), path: `rental-requests/${id}` });

    expect(await screen.findByText('Not stated')).toBeOnTheScreen();
  });

  test('keeps the typed message when the request has closed meanwhile', async () => {
    const rentalRequest = await createRentalRequest();
    await renderApp({ user: await signUpOwner(), path: `rental-requests/${rentalRequest.id}` });
    await pressButton('Respond');
    await fillField('Your message', 'It is free from April.');
    await closeRentalRequest(rentalRequest);

    await pressButton('Send response');

    await screen.findByRole('button', { name: 'Back to requests' });
    expect(screen.getByText('This request has closed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('It is free from April.');
  });

  test('returns to the open requests from the form of a closed request', async () => {
    await createRentalRequest({ note: 'Still open' });
    const rentalRequest = await createRentalRequest();
    await renderApp({ user: await signUpOwner(), path: `rental-requests/${rentalRequest.id}` });
    await pressButton('Respond');
    await fillField('Your message', 'It is free from April.');
    await closeRentalRequest(rentalRequest);
    await pressButton('Send response');

    await pressButton('Back to requests');
    await pressButton('Discard');

    expect(await screen.findByText('Still open')).toBeOnTheScreen();
  });
});
