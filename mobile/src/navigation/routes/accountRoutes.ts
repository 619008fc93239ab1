import { ContactFormScreen } from '../../screens/accounts/ContactFormScreen';
import { PasswordFormScreen } from '../../screens/accounts/PasswordFormScreen';
import { PasswordResetScreen } from '../../screens/accounts/PasswordResetScreen';
import { ProfileFormScreen } from '../../screens/accounts/ProfileFormScreen';
import { ResetCodeRequestScreen } from '../../screens/accounts/ResetCodeRequestScreen';
import { SignInScreen } from '../../screens/accounts/SignInScreen';
import { SignUpScreen } from '../../screens/accounts/SignUpScreen';
import { LicensesScreen } from '../../screens/legal/LicensesScreen';
import { LicenseTextScreen } from '../../screens/legal/LicenseTextScreen';
import { PrivacyNoticeScreen } from '../../screens/legal/PrivacyNoticeScreen';
import { TermsScreen } from '../../screens/legal/TermsScreen';

export const ACCOUNT_ROUTES = {
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
  SignUp: { screen: SignUpScreen, linking: 'sign-up' },
  ResetCodeRequest: ResetCodeRequestScreen,
  PasswordReset: PasswordResetScreen,
  ProfileForm: ProfileFormScreen,
  ContactForm: ContactFormScreen,
  PasswordForm: PasswordFormScreen,
  Terms: { screen: TermsScreen, linking: 'terms' },
  PrivacyNotice: { screen: PrivacyNoticeScreen, linking: 'privacy' },
  Licenses: LicensesScreen,
  LicenseText: LicenseTextScreen,
};
