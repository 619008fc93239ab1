import type { PublicUser } from '@zaure/domain/accounts';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TextVariant } from '../../theme/typography';
import { AppText } from './AppText';

interface AvatarProps {
  user: Pick<PublicUser, 'displayName' | 'avatarUrl'>;
  size?: number;
}

function getInitials(displayName: string): string {
  // Destructuring takes a whole code point, where an index would split a surrogate pair.
  const initials = displayName.split(/\s+/).map(([firstCharacter]) => firstCharacter);
  return initials.slice(0, 2).join('').toUpperCase();
}

function getInitialsVariant(size: number): TextVariant {
  if (size > 64) return 'display';
  return size < 36 ? 'caption' : 'body';
}

export function Avatar({ user, size = 44 }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className="items-center justify-center overflow-hidden rounded-full bg-brandTint">
      <AppText
        variant={getInitialsVariant(size)}
        weight="extrabold"
        color="brand"
        allowFontScaling={false}>
        {getInitials(user.displayName)}
      </AppText>
      {user.avatarUrl && (
        <Image source={user.avatarUrl} transition={200} className="absolute inset-0" />
      )}
    </View>
  );
}
