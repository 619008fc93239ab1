import type { Location } from '@zaure/domain/locations';
import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '../common/Chip';

const GUTTER_WIDTH = 24;

interface AreaChipsProps {
  /** A repeated area has one chip. */
  areas: Location[];
  /** Undefined selects every area. */
  selectedId: number | undefined;
  onChange(locationId: number | undefined): void;
  onChooseArea(): void;
}

export function AreaChips({
  areas,
  selectedId,
  onChange,
  onChooseArea,
}: AreaChipsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const isAnimated = !useReducedMotion();
  const namesById = new Map(areas.map(({ id, name }) => [id, name]));

  // A chip is laid out again when it is selected, because it gains an icon.
  function handleChipLayout(id: number, { x, width }: LayoutRectangle): void {
    if (id !== selectedId) return;
    const offsetX = Math.max(0, x + width + GUTTER_WIDTH - windowWidth);
    scrollRef.current?.scrollTo({ x: offsetX, animated: isAnimated });
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-6 pb-1.5 pt-4">
        <Chip
          label="All"
          isSelected={selectedId === undefined}
          onPress={() => onChange(undefined)}
          className="min-w-14"
        />
        {[...namesById].map(([id, name]) => (
          <View key={id} onLayout={({ nativeEvent }) => handleChipLayout(id, nativeEvent.layout)}>
            <Chip
              label={name}
              icon={id === selectedId ? 'checkmark' : undefined}
              isSelected={id === selectedId}
              onPress={() => onChange(id === selectedId ? undefined : id)}
            />
          </View>
        ))}
        <Chip icon="add" label="Choose LGA" onPress={onChooseArea} />
      </ScrollView>
    </View>
  );
}
