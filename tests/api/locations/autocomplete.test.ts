import { expect, test } from 'vitest';
import { signedOutClient } from '../../support/apiClient';

test('suggests Ikeja once', async () => {
  const response = await signedOutClient.get('/locations', { query: 'Ìkẹjà' });

  expect(response.body.items.map((item) => item.name)).toEqual(['Ikeja', 'Ikeja GRA']);
});
