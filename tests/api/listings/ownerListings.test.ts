import { expect, test } from 'vitest';
import { createDraftListing, createVerifiedListing } from '../../support/listings';

test('lists only the listings of the owner, newest first', async () => {
  const { owner } = await createVerifiedListing({ title: 'Older' });
  await createDraftListing({ title: 'Newer' }, owner);
  await createDraftListing({ title: 'Another owner' });

  const response = await owner.get('/owner/listings');

  expect(response.body.items).toMatchObject([{ title: 'Newer' }, { title: 'Older' }]);
});

test('filters by status', async () => {
  const { id, owner } = await createVerifiedListing();
  await createDraftListing({}, owner);

  const response = await owner.get('/owner/listings', { status: 'verified' });

  expect(response.body.items).toMatchObject([{ id }]);
});

test('continues from a cursor', async () => {
  const { owner } = await createDraftListing({ title: 'Older' });
  await createDraftListing({ title: 'Newer' }, owner);
  const { body: firstPage } = await owner.get('/owner/listings', { limit: 1 });

  const response = await owner.get('/owner/listings', { cursor: firstPage.nextCursor });

  expect(response.body).toMatchObject({ items: [{ title: 'Older' }], nextCursor: null });
});

test('lists the missing items of a draft', async () => {
  const { owner } = await createDraftListing({ address: null });

  const response = await owner.get('/owner/listings');

  expect(response.body.items[0].missingItems).toMatchObject([
    { field: 'photos' },
    { field: 'address' },
  ]);
});
