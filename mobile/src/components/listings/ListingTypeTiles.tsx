import { LISTING_TYPES, type ListingType } from '@zaure/domain/listings';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from '../../lib/haptics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LISTING_TYPE_DISPLAY } from './listingLabels';

interface ListingTypeTilesProps {
  /** A checkbox when pressing the selected type clears it. */
  tileRole: 'checkbox' | 'radio';
  selectedType: ListingType | null;
  onPress(type: ListingType): void;
}

export function ListingTypeTiles({
  tileRole,
  selectedType,
  onPress,
}: ListingTypeTilesProps): ReactElement {
  function handlePress(type: ListingType): void {
    playSelectionHaptic();
    onPress(type);
  }

  return (
    <View
      role={tileRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label="Property type"
      className="flex-row gap-2">
      {LISTING_TYPES.map((type) => {
        const { label, icon } = LISTING_TYPE_DISPLAY[type];
        const isSelected = type === selectedType;
        const color = isSelected ? 'brand' : 'text';
        return (
          <Pressable
            key={type}
            role={tileRole}
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => handlePress(type)}
            className={clsx(
              'flex-1 items-center gap-1 rounded-card border-[1.5px] py-3 active:opacity-60',
              isSelected ? 'border-brand bg-brandTint' : 'border-border bg-surface'
            )}>
            <Icon name={icon} size={24} color={color} />
            <AppText
              variant="small"
              weight="bold"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
