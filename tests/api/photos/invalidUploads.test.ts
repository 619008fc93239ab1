import { describe, expect, test } from 'vitest';
import { sendApiRequest } from '../../support/apiClient';
import {
  addPhotos,
  createDraftListing,
  reloadListing,
  SMALL_PHOTO,
  uploadListingPhoto,
} from '../../support/listings';
import { createImage, listStoredFiles } from '../support/images';

const jpeg = await createImage(1200, 900).jpeg().toBuffer();
const png = await createImage(1200, 900).png().toBuffer();

const WRONG_TYPE = { status: 415, message: 'That file is not a JPEG or PNG photo.' };
const DAMAGED = { status: 400, message: 'That photo is damaged or incomplete. Try another.' };

describe.each([
  { name: 'HEIC bytes', content: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), ...WRONG_TYPE },
  { name: 'an SVG', content: Buffer.from('<svg width="9" height="9"/>'), ...WRONG_TYPE },
  { name: 'an empty file', content: Buffer.alloc(0), ...WRONG_TYPE },
  { name: 'a JPEG with no complete header', content: jpeg.subarray(0, 20), ...DAMAGED },
  { name: 'a truncated JPEG', content: jpeg.subarray(0, jpeg.length / 2), ...DAMAGED },
  { name: 'a truncated PNG', content: png.subarray(0, png.length / 2), ...DAMAGED },
  {
    name: 'a 21 MB file',
    content: Buffer.concat([jpeg], 21_000_000),
    status: 413,
    message: 'That photo is too large. The limit is 20 MB.',
  },
  {
    name: 'a 64-megapixel JPEG',
    content: await createImage(8000, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
    status: 413,
    message: 'That photo is too large. The limit is 60 megapixels.',
  },
])('$name named photo.jpg', ({ content, status, message }) => {
  test(`is refused with a ${status} that names the cause`, async () => {
    const draft = await createDraftListing();

    const response = await uploadListingPhoto(draft, content);

    expect(response.status).toBe(status);
    expect(response.body.message).toBe(message);
  });

  test('leaves no file', async () => {
    const draft = await createDraftListing();
    const expectedFiles = await listStoredFiles();

    await uploadListingPhoto(draft, content);

    expect(await listStoredFiles()).toEqual(expectedFiles);
  });
});

test('a refused upload leaves the draft unchanged', async () => {
  const draft = await createDraftListing();
  await addPhotos(draft, 2);
  const expectedDraft = await reloadListing(draft);

  await uploadListingPhoto(draft, jpeg.subarray(0, 1000));

  expect(await reloadListing(draft)).toEqual(expectedDraft);
});

test.each([
  ['a JSON body', (request) => request.send({ photo: 'photo.jpg' })],
  ['another field name', (request) => request.attach('image', SMALL_PHOTO, 'a.png')],
  [
    'two files',
    (request) =>
      request.attach('photo', SMALL_PHOTO, 'a.png').attach('photo', SMALL_PHOTO, 'b.png'),
  ],
  ['no multipart boundary', (request) => request.type('multipart/form-data').send('photo')],
  [
    'an unterminated multipart body',
    (request) =>
      request
        .type('multipart/form-data; boundary=x')
        .send('--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc'),
  ],
])('responds with 400 to a request with %s', async (_description, addBody) => {
  const { id, owner } = await createDraftListing();

  const response = await sendApiRequest(
    (agent) => addBody(agent.post(`/listings/${id}/photos`)),
    owner.session.accessToken
  );

  expect(response.status).toBe(400);
});
