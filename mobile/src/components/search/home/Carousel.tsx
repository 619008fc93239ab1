import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../common/AppText';
import { TextButton } from '../../common/TextButton';

interface CarouselProps<Item> {
  title: string;
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  onSeeAll?(): void;
}

/** A titled horizontal list. It renders nothing when items is empty. */
export function Carousel<Item>({
  title,
  items,
  getKey,
  renderItem,
  onSeeAll,
}: CarouselProps<Item>): ReactElement | null {
  if (items.length === 0) return null;

  return (
    <View>
      <View className="min-h-11 flex-row items-center gap-3 px-6">
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
        {onSeeAll && (
          <TextButton label="See all" accessibilityLabel={`See all: ${title}`} onPress={onSeeAll} />
        )}
      </View>
      <FlatList
        horizontal
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <View className="flex-row pr-4">{renderItem(item)}</View>}
        // A small window defers the photos that are off screen.
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        // The vertical padding keeps the list from clipping the shadows of its cards.
        contentContainerClassName="pb-4 pl-6 pr-2 pt-1.5"
      />
    </View>
  );
}
