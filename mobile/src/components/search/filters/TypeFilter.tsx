import { LISTING_TYPES, type ListingType } from '@zaure/domain/listings';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from '../../../lib/haptics';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { LISTING_TYPE_DISPLAY } from '../../listings/listingLabels';
import type { FilterFieldProps } from './filterForm';

/** Selects at most one type. Pressing the selected type clears it. */
export function TypeFilter({ control }: FilterFieldProps): ReactElement {
  const { field } = useController({ control, name: 'type' });

  function toggleType(type: ListingType): void {
    playSelectionHaptic();
    field.onChange(type === field.value ? null : type);
  }

  return (
    <View className="flex-row gap-2">
      {LISTING_TYPES.map((type) => {
        const { label, icon } = LISTING_TYPE_DISPLAY[type];
        const isSelected = type === field.value;
        const color = isSelected ? 'brand' : 'text';
        return (
          <Pressable
            key={type}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => toggleType(type)}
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
