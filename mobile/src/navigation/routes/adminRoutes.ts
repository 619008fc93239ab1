import { AccountBookingsScreen } from '../../screens/admin/AccountBookingsScreen';
import { AccountListingsScreen } from '../../screens/admin/AccountListingsScreen';
import { AccountTicketsScreen } from '../../screens/admin/AccountTicketsScreen';
import { AdminAccountScreen } from '../../screens/admin/AdminAccountScreen';
import { AdminBookingScreen } from '../../screens/admin/AdminBookingScreen';
import { AuditLogScreen } from '../../screens/admin/AuditLogScreen';
import { FailedTransfersScreen } from '../../screens/admin/FailedTransfersScreen';
import { AdminTicketScreen } from '../../screens/support/AdminTicketScreen';
import { VerificationScreen } from '../../screens/verification/VerificationScreen';

export const ADMIN_ROUTES = {
  Verification: { screen: VerificationScreen, linking: 'admin/listings/:listingId' },
  AdminTicket: { screen: AdminTicketScreen, linking: 'admin/tickets/:ticketId' },
  AdminAccount: { screen: AdminAccountScreen, linking: 'admin/users/:userId' },
  AdminBooking: { screen: AdminBookingScreen, linking: 'admin/bookings/:bookingId' },
  AccountBookings: AccountBookingsScreen,
  AccountListings: AccountListingsScreen,
  AccountTickets: AccountTicketsScreen,
  FailedTransfers: FailedTransfersScreen,
  AuditLog: AuditLogScreen,
};
