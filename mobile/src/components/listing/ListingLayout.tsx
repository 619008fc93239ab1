import type { Listing } from '@zaure/domain/listings';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoPagerHeight } from '../../hooks/usePhotoPagerHeight';
import { ListingHeader } from './ListingHeader';
import { PhotoPager } from './PhotoPager';

// The header's height plus the strip of the pager that holds its buttons.
const HEADER_OVERLAP = 128;

interface ListingLayoutProps {
  listing: Listing;
  children: ReactNode;
}

/** The photo pager with content below it, under a header that turns solid past the photos. */
export function ListingLayout({ listing, children }: ListingLayoutProps): ReactElement {
  const solidOffset = usePhotoPagerHeight() - HEADER_OVERLAP - useSafeAreaInsets().top;
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);

  return (
    <View className="flex-1">
      <ListingHeader listing={listing} isSolid={isHeaderSolid} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) => setIsHeaderSolid(event.nativeEvent.contentOffset.y > solidOffset)}>
        <PhotoPager listing={listing} />
        <View className="-mt-6 gap-5 rounded-t-sheet bg-background px-6 pb-8 pt-3">{children}</View>
      </ScrollView>
    </View>
  );
}
