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
};
