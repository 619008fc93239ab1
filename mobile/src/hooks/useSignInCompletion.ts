import { StackActions, useNavigation } from '@react-navigation/native';
import { takePendingAction } from '../stores/pendingAction';

const SIGN_IN_ROUTE_NAMES = ['SignIn', 'SignUp', 'ResetCodeRequest', 'PasswordReset'];

/** Returns the function that closes sign-in with the sign-up and reset screens above it. */
export function useSignInDismissal(): () => void {
  const navigation = useNavigation();

  return () => {
    const routes = [...(navigation.getState()?.routes ?? [])].reverse();
    const screenCount = routes.findIndex((route) => !SIGN_IN_ROUTE_NAMES.includes(route.name));
    navigation.dispatch(StackActions.pop(screenCount));
  };
}

/** Returns the function that leaves sign-in: back to the action that it interrupted, or to Home. */
export function useSignInCompletion(): () => void {
  const navigation = useNavigation();
  const dismissSignIn = useSignInDismissal();

  return () => {
    // The user can close the screen while the request is in progress.
    if (!navigation.isFocused()) return;
    const resumeAction = takePendingAction();
    if (!resumeAction) return navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
    dismissSignIn();
    resumeAction();
  };
}
