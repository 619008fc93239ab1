import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton } from './app';

/** Starts on Home. */
export async function enterSearchText(text) {
  await pressButton('Search by area, LGA or city');
  await fillField('Area, LGA or city', text);
}

/** Starts on Home. */
export async function submitSearchText(text) {
  await enterSearchText(text);
  await act(async () => fireEvent(screen.getByLabelText('Area, LGA or city'), 'submitEditing'));
}
