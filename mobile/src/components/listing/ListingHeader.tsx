import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { Share, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getListingShareUrl } from '../../api/listings';
import { showErrorToast } from '../../lib/toasts';
import { AppText } from '../common/AppText';
import { CircleButton } from '../common/CircleButton';
import { ScreenStatusBar } from '../common/ScreenStatusBar';
import { WishlistButton } from '../wishlist/WishlistButton';

interface ListingHeaderProps {
  /** Undefined while the listing loads. */
  listing?: Listing;
  /** False while the header floats over the photos. */
  isSolid: boolean;
}

function shareListing({ id, title, location }: Listing): void {
  // Android ignores the `url` option, so the link is part of the message.
  const message = `${title}, ${location.name}, on Zaure: ${getListingShareUrl(id)}`;
  Share.share({ message }).catch(showErrorToast);
}

export function ListingHeader({ listing, isSolid }: ListingHeaderProps): ReactElement {
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: 200 }),
  }));
  const variant = isSolid ? 'plain' : 'onPhoto';

  return (
    <View style={{ paddingTop }} className="absolute inset-x-0 top-0 z-10">
      <ScreenStatusBar backdrop={isSolid || !listing ? 'background' : 'photo'} />
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View className="flex-1 border-b border-border bg-background" />
      </Animated.View>
      <View className="h-14 flex-row items-center gap-2 px-4">
        <CircleButton variant={variant} icon="chevron-back" label="Go back" onPress={navigation.goBack} />
        <View className="flex-1">
          {isSolid && (
            <AppText weight="bold" numberOfLines={1}>
              {listing?.title}
            </AppText>
          )}
        </View>
        {listing?.status === 'verified' && (
          <CircleButton variant={variant} icon="share-outline" label="Share" onPress={() => shareListing(listing)} />
        )}
        {listing && <WishlistButton listing={listing} variant={variant} />}
      </View>
    </View>
  );
}
