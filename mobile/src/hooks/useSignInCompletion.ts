import { useNavigation } from '@react-navigation/native';
import { takePendingAction } from '../stores/pendingAction';

/** Returns the function that leaves sign-in: back to the action that it interrupted, or to Home. */
export function useSignInCompletion(): () => void {
  const navigation = useNavigation();

  return () => {
    const resumeAction = takePendingAction();
    if (!resumeAction) return navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
    navigation.goBack();
    resumeAction();
  };
}
