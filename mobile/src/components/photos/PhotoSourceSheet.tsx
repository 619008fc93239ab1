import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../lib/device';
import { pickPhotos, type PhotoSource } from '../../lib/photoPicker';
import { showToast } from '../../lib/toasts';
import { Menu, MenuRow } from '../common/Menu';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';

const DENIAL_MESSAGES: Record<PhotoSource, string> = {
  library:
    'Zaure is not allowed to open your photos. Allow it in Settings. Only the photos you choose are uploaded.',
  camera: 'Zaure is not allowed to use the camera. Allow it in Settings to take a photo.',
};

const FAILURE_MESSAGES: Record<PhotoSource, string> = {
  library: 'We could not open those photos. Try again.',
  camera: 'We could not open the camera. Try again.',
};

interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Android's older picker ignores a limit above 1, so onPick can receive more photos. */
  selectionLimit: number;
  /** Receives at least one local URI, for uploadPhoto. */
  onPick(photoUris: string[]): void;
}

/** Offers the photo library and the camera, and explains a denied permission. */
export function PhotoSourceSheet({
  isOpen,
  onClose,
  title,
  selectionLimit,
  onPick,
}: PhotoSourceSheetProps): ReactElement {
  const { requestPhotoAccess } = useDevice();
  const [deniedSource, setDeniedSource] = useState<PhotoSource>();

  function closeSheet(): void {
    setDeniedSource(undefined);
    onClose();
  }

  async function selectSource(source: PhotoSource): Promise<void> {
    if (!(await requestPhotoAccess(source))) return setDeniedSource(source);
    closeSheet();
    try {
      const photoUris = await pickPhotos(source, selectionLimit);
      if (photoUris.length > 0) onPick(photoUris);
    } catch {
      showToast('error', FAILURE_MESSAGES[source]);
    }
  }

  function handleOpenSettings(): void {
    setDeniedSource(undefined);
    void openSettings();
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={title}>
      <Menu>
        <MenuRow
          icon="images-outline"
          title="Choose from your photos"
          onPress={() => selectSource('library')}
        />
        <MenuRow
          icon="camera-outline"
          title="Take a photo"
          onPress={() => selectSource('camera')}
        />
      </Menu>
      {deniedSource && (
        <>
          <Notice
            tone="warning"
            icon="lock-closed-outline"
            message={DENIAL_MESSAGES[deniedSource]}
          />
          <PillButton label="Open Settings" onPress={handleOpenSettings} />
        </>
      )}
    </Sheet>
  );
}
