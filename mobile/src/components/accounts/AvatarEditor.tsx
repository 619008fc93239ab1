import type { User } from '@zaure/domain/accounts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSetAvatarMutation } from '../../api/profile';
import { useIsOnline } from '../../stores/connectionStore';
import { Avatar } from '../common/Avatar';
import { OfflineHint } from '../common/OfflineHint';
import { PillButton } from '../common/PillButton';
import { TextButton } from '../common/TextButton';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';

export function AvatarEditor({ user }: { user: User }): ReactElement {
  const isOnline = useIsOnline();
  const { mutate: setAvatar, isPending, isError, variables: lastPhotoUri } = useSetAvatarMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="items-center gap-3">
      <Avatar user={user} size={104} />
      <View className="flex-row flex-wrap justify-center gap-2">
        <PillButton
          isCompact
          variant="tint"
          icon="camera-outline"
          label={user.avatarUrl ? 'Change photo' : 'Add a photo'}
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
        {user.avatarUrl && (
          <PillButton
            isCompact
            variant="secondary"
            label="Remove"
            isDisabled={!isOnline || isPending}
            onPress={() => setAvatar(null)}
          />
        )}
      </View>
      {isError && lastPhotoUri && (
        <TextButton
          icon="refresh"
          color="danger"
          label="Upload failed. Try again"
          isDisabled={!isOnline}
          onPress={() => setAvatar(lastPhotoUri)}
        />
      )}
      <OfflineHint action="change your photo" />
      <PhotoSourceSheet
        title="Profile photo"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selectionLimit={1}
        onPick={([photoUri]) => photoUri && setAvatar(photoUri)}
      />
    </View>
  );
}
