import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { addPhotos, createDraftListing, reloadListing } from '../../support/listings';
import { pressButton, setNetworkConnected } from '../support/app';
import { expectSavedFields, openEditor } from '../support/editor';
import { pickPhotos, resizeImage } from '../support/photoPicker';

test('uploads picked photos after the owner leaves the step', async () => {
  const listing = await openEditor(await createDraftListing(), /^Photos/);

  await pickPhotos(['bedroom-01.jpg', 'kitchen-01.jpg']);
  await pressButton('Done');

  expect(await screen.findByText('2 photos')).toBeOnTheScreen();
  expect((await reloadListing(listing)).photos).toHaveLength(2);
});

test('says that queued photos wait for a connection', async () => {
  await openEditor(await createDraftListing(), /^Photos/);
  // The connection drops during the permission prompt, so no upload starts.
  requestMediaLibraryPermissionsAsync.mockImplementationOnce(async () => {
    await setNetworkConnected(false);
    return { granted: true };
  });

  await pickPhotos(['bedroom-01.jpg', 'kitchen-01.jpg', 'bathroom-01.jpg']);

  expect(await screen.findByText('Your photos will upload once you are online.')).toBeOnTheScreen();
});

test('deletes the copy of a photo on the phone after its upload', async () => {
  await openEditor(await createDraftListing(), /^Photos/);
  const expectedFileCount = Paths.document.list().length;

  await pickPhotos(['bedroom-01.jpg']);
  await screen.findByText('Cover');

  await waitFor(() => expect(Paths.document.list()).toHaveLength(expectedFileCount));
});

test('reduces the longer side to 2,000 px before uploading', async () => {
  await openEditor(await createDraftListing(), /^Photos/);

  await pickPhotos(['bedroom-01.jpg']);
  await screen.findByText('Cover');

  expect(resizeImage.mock.calls).toEqual([[{ height: 2000 }]]);
});

test('uploads the photo after a file that the server refuses', async () => {
  await openEditor(await createDraftListing(), /^Photos/);

  await pickPhotos(['credits.csv', 'bedroom-01.jpg']);

  expect(await screen.findByText('Cover')).toBeOnTheScreen();
  expect(screen.getByText('We cannot use this file')).toBeOnTheScreen();
});

test('omits picked photos beyond the thirtieth', async () => {
  const listing = await createDraftListing();
  await addPhotos(listing, 29);
  await openEditor(listing, /^Photos/);

  await pickPhotos(['bedroom-01.jpg', 'kitchen-01.jpg']);
  await screen.findByText(/^30 of 30 photos/);

  // A refetch can add the thirtieth photo before its upload has finished.
  await waitFor(() => expect(screen.queryByLabelText('Cancel upload')).not.toBeOnTheScreen());
});

test('moves the chosen cover to the front', async () => {
  const listing = await createDraftListing();
  const [firstPhoto, secondPhoto, thirdPhoto] = await addPhotos(listing, 3);
  await openEditor(listing, /^Photos/);

  await pressButton('Move photo 3');
  await pressButton('Make it the cover');

  await expectSavedFields(listing, { photos: [thirdPhoto, firstPhoto, secondPhoto] });
});

test('deletes a photo after confirmation', async () => {
  const listing = await createDraftListing();
  const [, secondPhoto] = await addPhotos(listing, 2);
  await openEditor(listing, /^Photos/);

  await pressButton('Delete photo 1');
  await pressButton('Delete photo');

  await expectSavedFields(listing, { photos: [secondPhoto] });
});

test('links to the settings when photo access is denied', async () => {
  await openEditor(await createDraftListing(), /^Photos/);
  await pickPhotos([], { isAccessGranted: false });

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
