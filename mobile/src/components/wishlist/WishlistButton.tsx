import type { ListingSummary } from '@zaure/domain/listings';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useIsInWishlist, useWishlistMutation } from '../../api/wishlist';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { playSelectionHaptic } from '../../lib/haptics';
import { showToast } from '../../lib/toasts';
import { useIsOnline } from '../../stores/connectionStore';
import type { ColorName } from '../../theme/colors';
import { Icon } from '../common/Icon';

const VARIANTS = {
  onPhoto: { className: 'h-11 w-11 bg-photoControl', iconSize: 22, color: 'navy' },
  onThumbnail: { className: 'h-8 w-8 bg-photoControl', iconSize: 18, color: 'navy' },
  plain: { className: 'h-11 w-11 bg-transparent', iconSize: 22, color: 'text' },
} satisfies Record<string, { className: string; iconSize: number; color: ColorName }>;

interface WishlistButtonProps {
  listing: Pick<ListingSummary, 'id' | 'title'>;
  variant?: keyof typeof VARIANTS;
  className?: string;
}

export function WishlistButton({
  listing,
  variant = 'onPhoto',
  className,
}: WishlistButtonProps): ReactElement {
  const isSaved = useIsInWishlist(listing.id);
  const isOnline = useIsOnline();
  const wishlistMutation = useWishlistMutation();
  const runSignedIn = useSignInGuard();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const appearance = VARIANTS[variant];

  function toggleSavedState(): void {
    playSelectionHaptic();
    scale.set(withSequence(withTiming(1.35, { duration: 110 }), withTiming(1, { duration: 160 })));
    wishlistMutation.mutate({ listingId: listing.id, isSaved: !isSaved });
  }

  function handlePress(): void {
    if (isOnline) runSignedIn(toggleSavedState);
    else showToast('info', 'Connect to the internet to change your wishlist.');
  }

  return (
    <Pressable
      role="button"
      aria-label={
        isSaved ? `Remove from wishlist: ${listing.title}` : `Save to wishlist: ${listing.title}`
      }
      onPress={handlePress}
      className={clsx('h-11 w-11 items-center justify-center active:opacity-70', className)}>
      <View className={clsx('items-center justify-center rounded-full', appearance.className)}>
        <Animated.View style={scaleStyle}>
          <Icon
            name={isSaved ? 'heart' : 'heart-outline'}
            size={appearance.iconSize}
            color={isSaved ? 'heart' : appearance.color}
          />
        </Animated.View>
      </View>
    </Pressable>
  );
}
