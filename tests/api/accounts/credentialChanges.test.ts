import { describe, expect, test } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import { listEmails, runJobs } from '../../support/control';
import { getProfileStatus, requestSignIn } from '../../support/sessions';

function changeContact(user, kind, identifier, password = user.password) {
  return user.put(`/me/${kind}`, { identifier, password });
}

function changePassword(user, password = user.password) {
  return user.put('/me/password', { password, newPassword: 'a new password' });
}

describe('email and phone', () => {
  test('signs in with an added phone number', async () => {
    const user = await signUpTenant();

    await changeContact(user, 'phone', '+234 (0) 803 123 0001');

    expect((await requestSignIn('0803-123-0001', user.password)).body.user.id).toBe(user.id);
  });

  test('notifies the previous email address', async () => {
    const user = await signUpTenant({ identifier: 'previous@example.com' });

    await changeContact(user, 'email', 'next@example.com');
    await runJobs();

    expect(await listEmails('previous@example.com')).toMatchObject([
      { subject: 'Your Zaure email was changed' },
    ]);
  });

  test('sends no email when only the spelling differs', async () => {
    const user = await signUpTenant({ identifier: 'same@example.com' });

    const response = await changeContact(user, 'email', ' Same@Example.com');
    await runJobs();

    expect(response.status).toBe(200);
    expect(await listEmails('same@example.com')).toEqual([]);
  });

  test('reports a wrong password as a field error', async () => {
    const user = await signUpTenant();

    const response = await changeContact(user, 'email', 'refused@example.com', 'wrong password');

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual({ password: 'That password is not right.' });
  });

  test('assigns an email address to one of two concurrent requests', async () => {
    const users = [await signUpTenant(), await signUpTenant()];

    const responses = await Promise.all(
      users.map((user) => changeContact(user, 'email', 'shared@example.com'))
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test.each([
    ['email', '0803 123 4567', 'Enter an email like amaka@example.com.'],
    ['phone', 'amaka@example.com', 'Enter a phone number like 0803 123 4567 or +44 7400 123456.'],
    ['email', '', 'You need an email or a phone number to sign in.'],
  ])('refuses the %s "%s"', async (kind, identifier, expectedMessage) => {
    const user = await signUpTenant();

    const response = await changeContact(user, kind, identifier);

    expect(response.body.fieldErrors).toEqual({ identifier: expectedMessage });
  });

  test('removes the phone number of a user who has an email address', async () => {
    const user = await signUpTenant({ identifier: '0803 123 0002' });
    await changeContact(user, 'email', 'added@example.com');

    const response = await changeContact(user, 'phone', '');

    expect(response.body).toMatchObject({ email: 'added@example.com', phone: null });
  });
});

describe('password', () => {
  test('replaces the password', async () => {
    const user = await signUpTenant();

    await changePassword(user);

    expect((await requestSignIn(user.identifier, 'a new password')).status).toBe(200);
  });

  test('revokes only the other sessions', async () => {
    const user = await signUpTenant();
    const { body: otherSession } = await requestSignIn(user.identifier, user.password);

    await changePassword(user);

    expect(await getProfileStatus(user.session)).toBe(200);
    expect(await getProfileStatus(otherSession)).toBe(401);
  });

  test('notifies the email address', async () => {
    const user = await signUpTenant();

    await changePassword(user);
    await runJobs();

    expect(await listEmails(user.email)).toMatchObject([
      { subject: 'Your Zaure password was changed' },
    ]);
  });

  test('refuses the correct password after 10 failed attempts', async () => {
    const user = await signUpTenant();
    await Promise.all(Array.from({ length: 10 }, () => changePassword(user, 'wrong password')));

    const response = await changePassword(user);

    expect(response.status).toBe(429);
  });
});
