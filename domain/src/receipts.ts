import type { BookingStatus, Quote } from './bookings';
import { formatDate, formatLagosTime } from './calendarDates';
import { formatNaira } from './money';
import type { PaymentMethod, Refund } from './payments';
import { listPriceLines, type ValueLine } from './priceLines';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  bank_transfer: 'Bank transfer',
  ussd: 'USSD',
};

export interface Receipt extends Quote {
  bookingId: string;
  reference: string;
  bookingStatus: BookingStatus;
  tenantName: string;
  ownerName: string;
  listingTitle: string;
  /** Includes the street only when the viewer may see it on the booking. */
  address: string;
  paidAt: string;
  paymentMethod: PaymentMethod;
  providerRef: string;
  /** The refunds of this payment, oldest first. */
  refunds: Refund[];
}

/** Marks the receipt of a booking that is not confirmed, so that it is not proof of a stay. */
export const RECEIPT_WARNINGS: Partial<Record<BookingStatus, string>> = {
  requested: 'The owner has not accepted this booking yet.',
  declined: 'This booking was declined.',
  cancelled: 'This booking was cancelled.',
};

export const RECEIPT_FOOTNOTE =
  'This is the whole price. No agency, legal, caution or inspection fee is due.';

const DATE_TEMPLATE = 'D MMM YYYY';

/** The screen and the PDF both print these lines, so they cannot differ. */
export function listReceiptDetails(receipt: Receipt): ValueLine[] {
  const startText = formatDate(receipt.startDate, DATE_TEMPLATE);
  return [
    { label: 'Tenant', value: receipt.tenantName },
    { label: 'Owner', value: receipt.ownerName },
    { label: 'Property', value: receipt.listingTitle },
    { label: 'Address', value: receipt.address },
    { label: 'Period', value: `${startText} – ${formatDate(receipt.endDate, DATE_TEMPLATE)}` },
    { label: 'Paid on', value: formatLagosTime(receipt.paidAt, `${DATE_TEMPLATE}, h:mm a`) },
    { label: 'Paid by', value: PAYMENT_METHOD_LABELS[receipt.paymentMethod] },
  ];
}

function toRefundLine({ amountKobo, refundedAt }: Refund): ValueLine {
  return {
    label: refundedAt
      ? `Refunded on ${formatLagosTime(refundedAt, DATE_TEMPLATE)}`
      : 'Refund on its way',
    value: formatNaira(amountKobo),
  };
}

export function listReceiptAmounts(receipt: Receipt): ValueLine[] {
  return [
    ...listPriceLines(receipt),
    { label: 'Total paid', value: formatNaira(receipt.totalKobo), isTotal: true },
    ...receipt.refunds.map(toRefundLine),
  ];
}

export function getReceiptFileName(receipt: Receipt): string {
  return `zaure-receipt-${receipt.reference}.pdf`;
}
