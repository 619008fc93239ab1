import type { Location } from '@zaure/domain/locations';
import { MAX_SEARCH_TEXT_LENGTH } from '@zaure/domain/search';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { LocationSuggestions } from './LocationSuggestions';

interface LocationSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  onSelect(location: Location): void;
}

/** A closed sheet unmounts its content, so the text is empty each time that it opens. */
function GazetteerSearch({ onSelect }: Pick<LocationSheetProps, 'onSelect'>): ReactElement {
  const [text, setText] = useState('');
  const query = text.trim();

  return (
    <>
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
      {query !== '' && <LocationSuggestions query={query} onSelect={onSelect} />}
    </>
  );
}

/** Searches the gazetteer, and closes when a location is selected. */
export function LocationSheet({ onSelect, ...sheetProps }: LocationSheetProps): ReactElement {
  function handleSelect(location: Location): void {
    Keyboard.dismiss();
    sheetProps.onClose();
    onSelect(location);
  }

  return (
    <Sheet isFullHeight {...sheetProps}>
      <GazetteerSearch onSelect={handleSelect} />
    </Sheet>
  );
}
