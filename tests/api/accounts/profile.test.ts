import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { signUpTenant } from '../../support/accounts';
import { sendApiRequest } from '../../support/apiClient';
import { SMALL_PHOTO } from '../../support/listings';

function uploadAvatar(user, content = SMALL_PHOTO) {
  return sendApiRequest(
    (agent) => agent.put('/me/avatar').attach('photo', content, 'photo.jpg'),
    user.session.accessToken
  );
}

describe('name', () => {
  test('stores a trimmed display name', async () => {
    const user = await signUpTenant();

    await user.patch('/me', { displayName: '  Yétúndé Aládé ' });

    expect((await user.get('/me')).body.displayName).toBe('Yétúndé Aládé');
  });

  test('refuses a blank display name', async () => {
    const user = await signUpTenant();

    const response = await user.patch('/me', { displayName: '  ' });

    expect(response.body.fieldErrors).toEqual({ displayName: 'Enter your name.' });
  });

  test('ignores fields other than the display name', async () => {
    const user = await signUpTenant();

    const response = await user.patch('/me', {
      displayName: 'Ada',
      roles: ['admin'],
      email: 'other@example.com',
    });

    expect(response.body).toMatchObject({ roles: ['tenant'], email: user.email });
  });
});

describe('avatar', () => {
  test('serves an upload as a square WebP', async () => {
    const user = await signUpTenant();

    const { body } = await uploadAvatar(user);

    const image = await (await fetch(body.avatarUrl)).arrayBuffer();
    expect(await sharp(image).metadata()).toMatchObject({
      format: 'webp',
      width: 320,
      height: 320,
    });
  });

  test('deletes the file of a replaced avatar', async () => {
    const user = await signUpTenant();
    const { body } = await uploadAvatar(user);

    await uploadAvatar(user);

    expect((await fetch(body.avatarUrl)).status).toBe(404);
  });

  test('removes the avatar', async () => {
    const user = await signUpTenant();
    await uploadAvatar(user);

    const response = await user.delete('/me/avatar');

    expect(response.body.avatarUrl).toBeNull();
  });

  test('keeps the avatar when an upload is not a photo', async () => {
    const user = await signUpTenant();
    const { body } = await uploadAvatar(user);

    const response = await uploadAvatar(user, Buffer.from('not a photo'));

    expect(response.status).toBe(415);
    expect((await user.get('/me')).body.avatarUrl).toBe(body.avatarUrl);
  });
});
