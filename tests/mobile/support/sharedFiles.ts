import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function waitForSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, text: await file.text() };
}
