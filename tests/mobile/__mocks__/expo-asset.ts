import { File, Paths } from 'expo-file-system';

export const { Asset } = jest.requireActual('expo-asset');

// The preset's native module yields no file. This writes one to its in-memory file system.
Asset.prototype.downloadAsync = async function downloadAsync() {
  const file = new File(Paths.cache, 'extracted-asset');
  file.write('asset content');
  this.localUri = file.uri;
  this.downloaded = true;
  return this;
};
