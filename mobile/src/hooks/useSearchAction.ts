import { useNavigation } from '@react-navigation/native';
import { useActiveMode } from '../stores/preferencesStore';

/** The props of a button that opens the Search tab. Undefined in a mode that has no such tab. */
export function useSearchAction(label: string): { label: string; onPress(): void } | undefined {
  const navigation = useNavigation();
  if (useActiveMode() !== 'tenant') return undefined;
  return { label, onPress: () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true }) };
}
