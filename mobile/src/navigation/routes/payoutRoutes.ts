import { EarningsScreen } from '../../screens/earnings/EarningsScreen';
import { PayoutAccountScreen } from '../../screens/earnings/PayoutAccountScreen';
import { PayoutScreen } from '../../screens/earnings/PayoutScreen';
import { ReceiptScreen } from '../../screens/transactions/ReceiptScreen';
import { TransactionsScreen } from '../../screens/transactions/TransactionsScreen';

export const PAYOUT_ROUTES = {
  Earnings: { screen: EarningsScreen, linking: 'owner/earnings' },
  Payout: { screen: PayoutScreen, linking: 'owner/payouts/:payoutId' },
  PayoutAccount: { screen: PayoutAccountScreen, linking: 'owner/bank-account' },
  Transactions: { screen: TransactionsScreen, linking: 'payments' },
  Receipt: { screen: ReceiptScreen, linking: 'bookings/:bookingId/receipt' },
};
