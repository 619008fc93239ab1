import { useNavigation } from '@react-navigation/native';
import { MAX_SEARCH_TEXT_LENGTH } from '@zaure/domain/search';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextInputTheme } from '../../hooks/useTextInputTheme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../theme/typography';
import { CircleButton } from '../common/CircleButton';
import { Icon } from '../common/Icon';
import { ScreenStatusBar } from '../common/ScreenStatusBar';

const INPUT_FONT = { fontFamily: FONT_FAMILIES.semibold, fontSize: TEXT_VARIANTS.body.fontSize };

interface LocationEntryHeaderProps {
  text: string;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function LocationEntryHeader({
  text,
  onChangeText,
  onSubmit,
}: LocationEntryHeaderProps): ReactElement {
  const navigation = useNavigation();
  const themeProps = useTextInputTheme();

  return (
    <View
      style={{ paddingTop: useSafeAreaInsets().top + 8 }}
      className="flex-row items-center gap-2 px-4 pb-2">
      <ScreenStatusBar backdrop="background" />
      <CircleButton icon="chevron-back" label="Go back" onPress={navigation.goBack} />
      <View className="flex-1 flex-row items-center rounded-full border-2 border-brand bg-surface pl-4 pr-0.5">
        <Icon name="search" size={20} color="brand" />
        <TextInput
          aria-label="Area, LGA or city"
          placeholder="Area, LGA or city"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          autoFocus
          autoCorrect={false}
          autoCapitalize="words"
          returnKeyType="search"
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          {...themeProps}
          style={INPUT_FONT}
          className="min-h-12 min-w-0 flex-1 px-2.5 text-text"
        />
        {text !== '' && (
          <CircleButton
            variant="plain"
            color="textMuted"
            icon="close-circle"
            label="Clear text"
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </View>
  );
}
