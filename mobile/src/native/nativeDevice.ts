import * as SecureStore from 'expo-secure-store';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from '../lib/device';
import { requestPhotoAccess } from '../lib/photoPicker';
import { createNativePhotoForm } from './createNativePhotoForm';
import { reportNativeRenderError } from './nativeCrashReports';
import { NativeDatePickerDialog } from './NativeDatePickerDialog';
import { nativeFileStorage } from './nativeFileStorage';
import { NativeMap } from './NativeMap';
import { NativePhotoViewer } from './NativePhotoViewer';
import { nativePush } from './nativePush';
import { NativeWebPage } from './NativeWebPage';
import { shareNativeFile } from './shareNativeFile';

// With the default, iOS refuses to store tokens whose refresh finishes after the phone locks.
const TOKEN_STORAGE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeDevice: Device = {
  tokenStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: (key, value) => SecureStore.setItemAsync(key, value, TOKEN_STORAGE_OPTIONS),
    removeItem: SecureStore.deleteItemAsync,
  },
  fileStorage: nativeFileStorage,
  requestPhotoAccess,
  shareFile: shareNativeFile,
  createPhotoForm: createNativePhotoForm,
  reportRenderError: reportNativeRenderError,
  Map: NativeMap,
  push: nativePush,
  SafeAreaProvider,
  WebPage: NativeWebPage,
  DatePickerDialog: NativeDatePickerDialog,
  PhotoViewer: NativePhotoViewer,
};
