import supertest from 'supertest';
import { expect, test } from 'vitest';
import { getAdmin, signUpTenant } from '../../support/accounts';
import { suspendAccount } from '../../support/admin';
import { getServerUrl } from '../../support/apiClient';
import { getDeletionRequestTime } from '../../support/privacy';
import { requestSignIn } from '../../support/sessions';

function submitForm(identifier: string, password: string) {
  return supertest(getServerUrl())
    .post('/delete-my-data')
    .type('form')
    .send({ identifier, password });
}

test('logs a request for a phone number in national format', async () => {
  const user = await signUpTenant({ identifier: '+2348031234567' });

  await submitForm('0803 123 4567', user.password);

  expect(await getDeletionRequestTime(user)).toBe('2027-02-01T08:00:00.000Z');
});

test('logs nothing for a wrong password', async () => {
  const user = await signUpTenant();

  const response = await submitForm(user.email, 'wrong-password');

  expect(response.status).toBe(401);
  expect(await getDeletionRequestTime(user)).toBeNull();
});

test('shares the limit of failed passwords with sign-in', async () => {
  const user = await signUpTenant();
  await Promise.all(Array.from({ length: 10 }, () => requestSignIn(user.email, 'wrong-password')));

  const response = await submitForm(user.email, user.password);

  expect(response.status).toBe(429);
});

test('accepts the request of a suspended user', async () => {
  const user = await signUpTenant();
  await suspendAccount(user);

  const response = await submitForm(user.email, user.password);

  expect(response.text).toContain('Your request is logged');
});

test('opens a ticket for the request of a suspended user', async () => {
  const admin = await getAdmin();
  const user = await signUpTenant();
  await suspendAccount(user);

  await submitForm(user.email, user.password);

  const response = await admin.get('/admin/tickets');
  expect(response.body.items.at(-1)).toMatchObject({
    subject: 'A suspended account asked for deletion',
    user: { id: user.id },
  });
});

test('escapes the identifier that it shows again', async () => {
  const response = await submitForm('"><b>Ada</b>', 'password');

  expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;Ada&lt;/b&gt;"');
});

test('responds with 400 to a submission with no body', async () => {
  const response = await supertest(getServerUrl()).post('/delete-my-data');

  expect(response.status).toBe(400);
});
