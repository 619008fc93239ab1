import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SearchCriteria } from '../../../lib/searchCriteria';
import { SHADOWS } from '../../../theme/shadows';
import { AppText } from '../../common/AppText';
import { CircleButton } from '../../common/CircleButton';
import { Icon } from '../../common/Icon';
import { ScreenStatusBar } from '../../common/ScreenStatusBar';
import { FiltersButton } from '../filters/FiltersButton';
import { summarizeSearch } from '../searchLabels';

interface ResultsHeaderProps {
  search: SearchCriteria;
  onBack(): void;
}

/** Has no background and is stacked above its siblings, so the map can extend behind it. */
export function ResultsHeader({ search, onBack }: ResultsHeaderProps): ReactElement {
  const navigation = useNavigation();
  const summary = summarizeSearch(search);

  return (
    <View
      style={{ paddingTop: useSafeAreaInsets().top + 8 }}
      className="z-10 flex-row items-center gap-2 px-4 pb-3">
      <ScreenStatusBar backdrop="background" />
      <CircleButton variant="floating" icon="chevron-back" label="Go back" onPress={onBack} />
      <Pressable
        role="button"
        aria-label={`Change area: ${search.area.label}, ${summary}`}
        onPress={() => navigation.navigate('LocationEntry')}
        style={SHADOWS.card}
        className="min-h-[52px] flex-1 flex-row items-center gap-2 rounded-full border border-border bg-surface pl-5 pr-4 active:opacity-70">
        <View className="flex-1 py-1">
          <AppText variant="small" weight="extrabold" numberOfLines={1}>
            {search.area.label}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {summary}
          </AppText>
        </View>
        <Icon name="search" size={20} color="textMuted" />
      </Pressable>
      <FiltersButton />
    </View>
  );
}
