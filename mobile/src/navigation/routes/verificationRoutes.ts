import { VerificationScreen } from '../../screens/verification/VerificationScreen';

export const VERIFICATION_ROUTES = {
  Verification: { screen: VerificationScreen, linking: 'admin/listings/:listingId' },
};
