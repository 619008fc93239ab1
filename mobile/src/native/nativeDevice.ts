import * as SecureStore from 'expo-secure-store';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from '../lib/device';
import { NativeDatePickerDialog } from './NativeDatePickerDialog';
import { NativePhotoViewer } from './NativePhotoViewer';
import { NativeWebPage } from './NativeWebPage';

export const nativeDevice: Device = {
  tokenStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
  SafeAreaProvider,
  WebPage: NativeWebPage,
  DatePickerDialog: NativeDatePickerDialog,
  PhotoViewer: NativePhotoViewer,
};
