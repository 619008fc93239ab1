import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useIsOnline } from '../../stores/connectionStore';
import {
  removeUploads,
  setUploadStatus,
  useUploadProgress,
  type PhotoUpload,
} from '../../stores/photoUploadsStore';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { Icon, type IconName } from '../common/Icon';
import { RemovePhotoButton } from './RemovePhotoButton';

function UploadProgress({ uploadId }: { uploadId: string }): ReactElement {
  const percent = Math.round(useUploadProgress(uploadId) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading photo"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 w-[70%] self-center overflow-hidden rounded-full bg-gradientControl">
      <BrandGradient style={{ width: `${percent}%` }} className="h-1.5 min-w-2 rounded-full" />
    </View>
  );
}

function UploadMessage({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="items-center gap-1 px-2">
      <Icon name={icon} size={24} color="white" />
      <AppText variant="small" weight="bold" color="white" className="text-center">
        {text}
      </AppText>
    </View>
  );
}

function UploadStatus({ upload }: { upload: PhotoUpload }): ReactElement {
  const isOnline = useIsOnline();

  if (upload.status === 'invalid') {
    return <UploadMessage icon="alert-circle-outline" text="We cannot use this file" />;
  }
  if (!isOnline) return <UploadMessage icon="cloud-offline-outline" text="Waiting for network" />;
  if (upload.status === 'pending') return <UploadProgress uploadId={upload.id} />;
  return (
    <Pressable
      role="button"
      onPress={() => setUploadStatus(upload.id, 'pending')}
      className="flex-1 justify-center active:opacity-60">
      <UploadMessage icon="refresh" text="Upload failed. Retry" />
    </Pressable>
  );
}

export function UploadTile({ upload }: { upload: PhotoUpload }): ReactElement {
  return (
    <View className="flex-1 overflow-hidden rounded-field">
      <Image source={upload.fileUri} accessibilityLabel="" className="absolute inset-0" />
      <View className="flex-1 justify-center bg-scrim">
        <UploadStatus upload={upload} />
      </View>
      <RemovePhotoButton
        label="Cancel upload"
        onPress={() => removeUploads(({ id }) => id === upload.id)}
      />
    </View>
  );
}
