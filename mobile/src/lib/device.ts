import type { CalendarDate } from '@zaure/domain/calendarDates';
import {
  createContext,
  use,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { StateStorage } from 'zustand/middleware';
import type { FileStorage } from './fileStorage';
import type { MapProps } from './mapTypes';
import type { PhotoSource } from './photoPicker';
import type { PushService } from './pushTypes';
import type { SharedFile } from './sharedFile';

export interface WebPageProps {
  url: string;
  title: string;
  onLoad(): void;
  onError(): void;
}

/** The picker is open for as long as it is mounted. */
export interface DatePickerDialogProps {
  title: string;
  initialDate: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onSelect(date: CalendarDate): void;
  onCancel(): void;
}

/** The viewer is open for as long as it is mounted. */
export interface PhotoViewerProps {
  urls: string[];
  initialIndex: number;
  renderHeader(currentIndex: number): ReactElement;
  onClose(): void;
}

/** The capabilities that need a phone. The entry point supplies their implementations. */
export interface Device {
  tokenStorage: StateStorage;
  fileStorage: FileStorage;
  /** Returns whether the user allows access to `source`. */
  requestPhotoAccess(source: PhotoSource): Promise<boolean>;
  shareFile(file: SharedFile): Promise<void>;
  /** Returns a multipart body with the local JPEG in its `photo` field. */
  createPhotoForm(jpegUri: string): Promise<FormData>;
  /** For an error that an error boundary caught, which no global handler sees. */
  reportRenderError(error: unknown, componentStack: string): void;
  Map: ComponentType<MapProps>;
  push: PushService;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  WebPage: ComponentType<WebPageProps>;
  DatePickerDialog: ComponentType<DatePickerDialogProps>;
  PhotoViewer: ComponentType<PhotoViewerProps>;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice must be called inside DeviceContext');
  return device;
}
