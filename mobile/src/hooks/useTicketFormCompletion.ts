import { StackActions, useNavigation } from '@react-navigation/native';
import type { Ticket } from '@zaure/domain/support';
import { playSuccessHaptic } from '../lib/haptics';
import { offerPushPermission } from '../stores/pushOfferStore';

/** Returns the function that replaces a submitted form with its ticket, if the form is still open. */
export function useTicketFormCompletion(): (ticket: Ticket) => void {
  const navigation = useNavigation();

  return (ticket) => {
    playSuccessHaptic();
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Ticket', { ticketId: ticket.id }));
    }
    offerPushPermission('ticket');
  };
}
