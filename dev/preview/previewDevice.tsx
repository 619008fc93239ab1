import type { Device } from '@zaure/mobile/src/lib/device';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { createPreviewPhotoForm } from './createPreviewPhotoForm';
import { downloadPreviewFile } from './downloadPreviewFile';
import { PreviewDatePickerDialog } from './PreviewDatePickerDialog';
import { previewFileStorage } from './previewFileStorage';
import { PreviewMap } from './PreviewMap';
import { PreviewPhotoViewer } from './PreviewPhotoViewer';
import { previewPush } from './previewPush';
import { PreviewWebPage } from './PreviewWebPage';

const PHONE_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

function PreviewSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

export const previewDevice: Device = {
  tokenStorage: localStorage,
  fileStorage: previewFileStorage,
  // A browser needs no permission. A screenshot scenario stores a denial.
  requestPhotoAccess: async () => localStorage.getItem('photoPermission') !== 'denied',
  shareFile: downloadPreviewFile,
  createPhotoForm: createPreviewPhotoForm,
  reportRenderError: console.error,
  Map: PreviewMap,
  push: previewPush,
  SafeAreaProvider: PreviewSafeAreaProvider,
  WebPage: PreviewWebPage,
  DatePickerDialog: PreviewDatePickerDialog,
  PhotoViewer: PreviewPhotoViewer,
};
