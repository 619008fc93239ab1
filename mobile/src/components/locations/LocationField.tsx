import { formatLocation, type Location } from '@zaure/domain/locations';
import { MAX_SEARCH_TEXT_LENGTH } from '@zaure/domain/search';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { FieldProps } from '../common/FieldLayout';
import { Icon } from '../common/Icon';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { LocationSuggestions } from './LocationSuggestions';

interface LocationFieldProps extends FieldProps {
  value: Location | null | undefined;
  placeholder?: string;
  onChange(location: Location): void;
}

/** Chooses an LGA, city, town or neighbourhood from the gazetteer. */
export function LocationField({
  value,
  placeholder = 'Choose an area or LGA',
  onChange,
  ...fieldProps
}: LocationFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [text, setText] = useState('');
  const query = text.trim();

  function openSheet(): void {
    setText('');
    setIsSheetOpen(true);
  }

  function handleSelect(location: Location): void {
    Keyboard.dismiss();
    setIsSheetOpen(false);
    onChange(location);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="location-outline"
        valueText={value ? formatLocation(value) : undefined}
        placeholder={placeholder}
        onPress={openSheet}
      />
      <Sheet
        isFullHeight
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={fieldProps.label}>
        <TextField
          label="Search for an area"
          placeholder="Lekki, Wuse 2, Bodija…"
          hint={query ? undefined : 'Type a neighbourhood, town or LGA.'}
          leading={<Icon name="search-outline" size={20} color="brand" />}
          autoFocus
          autoCorrect={false}
          autoCapitalize="words"
          returnKeyType="search"
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          onChangeText={setText}
        />
        {query !== '' && <LocationSuggestions query={query} onSelect={handleSelect} />}
      </Sheet>
    </>
  );
}
