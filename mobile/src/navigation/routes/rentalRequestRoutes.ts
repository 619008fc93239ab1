import { OpenRentalRequestsScreen } from '../../screens/rentalRequests/OpenRentalRequestsScreen';
import { RentalRequestFormScreen } from '../../screens/rentalRequests/RentalRequestFormScreen';
import { RentalRequestScreen } from '../../screens/rentalRequests/RentalRequestScreen';
import { RentalResponseFormScreen } from '../../screens/rentalRequests/RentalResponseFormScreen';
import { TenantRentalRequestsScreen } from '../../screens/rentalRequests/TenantRentalRequestsScreen';

export const RENTAL_REQUEST_ROUTES = {
  TenantRentalRequests: { screen: TenantRentalRequestsScreen, linking: 'rental-requests' },
  OpenRentalRequests: {
    screen: OpenRentalRequestsScreen,
    linking: { path: 'owner/rental-requests', parse: { locationId: Number } },
  },
  RentalRequest: { screen: RentalRequestScreen, linking: 'rental-requests/:rentalRequestId' },
  RentalRequestForm: RentalRequestFormScreen,
  RentalResponseForm: RentalResponseFormScreen,
};
