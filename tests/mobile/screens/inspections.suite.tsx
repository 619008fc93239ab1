import { screen } from '@testing-library/react-native';
import { createApartmentListing } from '../../support/bookings';
import { createAcceptedInspection, createInspection } from '../../support/inspections';
import { createConversation } from '../../support/messages';
import { pressButton, pressControl, renderApp, setNetworkConnected } from '../support/app';

async function openRequestSheet() {
  const conversation = await createConversation(await createApartmentListing());
  await renderApp({ user: conversation.tenant, path: `conversations/${conversation.id}` });
  await pressButton('Request a free inspection');
}

test('requests an inspection from a conversation', async () => {
  await openRequestSheet();

  await pressControl('radio', '11:00 am');
  await pressButton('Request Tue 2 Feb, 11:00 am');

  expect(await screen.findByText('You get the address once Tunde accepts.')).toBeOnTheScreen();
});

test('clears a selected time that is too soon on the newly selected date', async () => {
  await openRequestSheet();
  await pressControl('radio', '10:00 am');

  await pressControl('radio', 'Monday 1 February');

  expect(screen.getByRole('button', { name: 'Choose a time' })).toBeDisabled();
});

test('accepts an inspection on the Dashboard', async () => {
  const { owner } = await createInspection();
  await renderApp({ user: owner, mode: 'owner' });

  await pressButton('Accept time');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('shows the address of a listed inspection offline', async () => {
  const { tenant } = await createAcceptedInspection();
  await renderApp({ user: tenant, path: 'inspections' });
  await screen.findByText('Confirmed');
  await setNetworkConnected(false);

  await pressButton(/Wednesday/);

  expect(await screen.findByRole('button', { name: 'Copy address' })).toBeOnTheScreen();
});
