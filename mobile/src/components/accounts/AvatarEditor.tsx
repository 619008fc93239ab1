import type { User } from '@zaure/domain/accounts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSetAvatarMutation } from '../../api/profile';
import { playSuccessHaptic } from '../../lib/haptics';
import { useIsOnline } from '../../stores/connectionStore';
import { Avatar } from '../common/Avatar';
import { ErrorNotice } from '../common/Notice';
import { OfflineHint } from '../common/OfflineHint';
import { PillButton } from '../common/PillButton';
import { TextButton } from '../common/TextButton';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';

export function AvatarEditor({ user }: { user: User }): ReactElement {
  const isOnline = useIsOnline();
  const avatarMutation = useSetAvatarMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isUploading = avatarMutation.isPending && avatarMutation.variables !== null;
  const isRemoving = avatarMutation.isPending && avatarMutation.variables === null;

  function setAvatar(photoUri: string | null): void {
    avatarMutation.mutate(photoUri, { onSuccess: playSuccessHaptic });
  }

  return (
    <View className="items-center gap-3">
      <Avatar user={user} size={104} />
      <View className="flex-row flex-wrap justify-center gap-2">
        <PillButton
          isCompact
          variant="tint"
          icon="camera-outline"
          label={user.avatarUrl ? 'Change photo' : 'Add a photo'}
          isLoading={isUploading}
          isDisabled={!isOnline || isRemoving}
          onPress={() => setIsSheetOpen(true)}
        />
        {user.avatarUrl && (
          <PillButton
            isCompact
            variant="secondary"
            label="Remove"
            isLoading={isRemoving}
            isDisabled={!isOnline || isUploading}
            onPress={() => setAvatar(null)}
          />
        )}
      </View>
      {avatarMutation.isError && (
        <View className="self-stretch">
          <ErrorNotice error={avatarMutation.error} />
          <TextButton
            icon="refresh"
            label="Try again"
            isDisabled={!isOnline}
            onPress={() => setAvatar(avatarMutation.variables)}
          />
        </View>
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
