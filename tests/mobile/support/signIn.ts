import { fillField, pressButton } from './app';

export async function submitCredentials({ identifier, password }) {
  await fillField('Email or phone number', identifier);
  await fillField('Password', password);
  await pressButton('Sign in');
}
