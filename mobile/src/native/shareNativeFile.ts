import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from '../lib/sharedFile';

/** Opens the operating system's share sheet. */
export async function shareNativeFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The file is not deleted afterwards: on Android the target app can read it after shareAsync resolves.
  const cacheFile = new File(Paths.cache, name);
  cacheFile.create({ overwrite: true });
  cacheFile.write(content);
  await shareAsync(cacheFile.uri, { mimeType, dialogTitle: name });
}
