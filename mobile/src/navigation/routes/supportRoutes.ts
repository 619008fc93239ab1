import { AccountBookingsScreen } from '../../screens/admin/AccountBookingsScreen';
import { AccountListingsScreen } from '../../screens/admin/AccountListingsScreen';
import { AccountTicketsScreen } from '../../screens/admin/AccountTicketsScreen';
import { AdminAccountScreen } from '../../screens/admin/AdminAccountScreen';
import { AdminBookingScreen } from '../../screens/admin/AdminBookingScreen';
import { AuditLogScreen } from '../../screens/admin/AuditLogScreen';
import { FailedTransfersScreen } from '../../screens/admin/FailedTransfersScreen';
import { AdminTicketScreen } from '../../screens/support/AdminTicketScreen';
import { HelpArticleScreen } from '../../screens/support/HelpArticleScreen';
import { HelpScreen } from '../../screens/support/HelpScreen';
import { ProblemFormScreen } from '../../screens/support/ProblemFormScreen';
import { TicketFormScreen } from '../../screens/support/TicketFormScreen';
import { TicketScreen } from '../../screens/support/TicketScreen';
import { TicketsScreen } from '../../screens/support/TicketsScreen';

export const SUPPORT_ROUTES = {
  Help: { screen: HelpScreen, linking: 'help' },
  HelpArticle: { screen: HelpArticleScreen, linking: 'help/:slug' },
  Tickets: { screen: TicketsScreen, linking: 'tickets' },
  Ticket: { screen: TicketScreen, linking: 'tickets/:ticketId' },
  TicketForm: TicketFormScreen,
  ProblemForm: ProblemFormScreen,
  AdminTicket: { screen: AdminTicketScreen, linking: 'admin/tickets/:ticketId' },
  AdminAccount: { screen: AdminAccountScreen, linking: 'admin/users/:userId' },
  AdminBooking: { screen: AdminBookingScreen, linking: 'admin/bookings/:bookingId' },
  AccountBookings: AccountBookingsScreen,
  AccountListings: AccountListingsScreen,
  AccountTickets: AccountTicketsScreen,
  FailedTransfers: FailedTransfersScreen,
  AuditLog: AuditLogScreen,
};
