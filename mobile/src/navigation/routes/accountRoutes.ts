import { SignInScreen } from '../../screens/accounts/SignInScreen';

export const ACCOUNT_ROUTES = {
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
};
