import { useNavigation } from '@react-navigation/native';
import { setPendingAction } from '../stores/pendingAction';
import { getSession } from '../stores/sessionStore';

/** Returns a function that runs an action now when signed in, and otherwise after sign-in. */
export function useSignInGuard(): (action: () => void) => void {
  const navigation = useNavigation();

  return (action) => {
    if (getSession()) return action();
    setPendingAction(action);
    navigation.navigate('SignIn');
  };
}
