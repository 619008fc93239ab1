import { expect, test } from 'vitest';
import { sendApiRequest } from '../support/apiClient';

test.each([
  ['gzip', 'gzip'],
  ['identity', undefined],
])(
  'responds to Accept-Encoding %s with Content-Encoding %s',
  async (encoding, expectedEncoding) => {
    const response = await sendApiRequest((agent) =>
      agent.get('/locations?query=ik').set('Accept-Encoding', encoding)
    );

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
    expect(response.body.items).toContainEqual(expect.objectContaining({ name: 'Ikeja' }));
  }
);
