import * as SecureStore from 'expo-secure-store';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from '../lib/device';
import { createNativePhotoForm } from './createNativePhotoForm';
import { reportNativeRenderError } from './nativeCrashReports';
import { NativeDatePickerDialog } from './NativeDatePickerDialog';
import { NativeMap } from './NativeMap';
import { NativePhotoViewer } from './NativePhotoViewer';
import { nativePush } from './nativePush';
import { NativeWebPage } from './NativeWebPage';
import { shareNativeFile } from './shareNativeFile';

export const nativeDevice: Device = {
  tokenStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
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
