import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { Share, View } from 'react-native';
import { getListingShareUrl } from '../../api/listings';
import { showErrorToast } from '../../lib/toasts';
import { AppText } from '../common/AppText';
import { CircleButton } from '../common/CircleButton';
import { OverlayHeader } from '../common/OverlayHeader';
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
  const variant = isSolid ? 'plain' : 'onPhoto';

  return (
    <OverlayHeader
      isSolid={isSolid}
      background={<View className="flex-1 border-b border-border bg-background" />}>
      <ScreenStatusBar backdrop={isSolid || !listing ? 'background' : 'photo'} />
      <CircleButton
        variant={variant}
        icon="chevron-back"
        label="Go back"
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {isSolid && (
          <AppText weight="bold" numberOfLines={1}>
            {listing?.title}
          </AppText>
        )}
      </View>
      {listing?.status === 'verified' && (
        <CircleButton
          variant={variant}
          icon="share-outline"
          label="Share"
          onPress={() => shareListing(listing)}
        />
      )}
      {listing && <WishlistButton listing={listing} variant={variant} />}
    </OverlayHeader>
  );
}
