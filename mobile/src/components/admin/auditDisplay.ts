import type { AuditAction } from '@zaure/domain/audit';
import type { IconCircleProps } from '../common/IconCircle';

export const AUDIT_ACTION_DISPLAY: Record<AuditAction, IconCircleProps & { label: string }> = {
  listing_verified: {
    label: 'Listing verified',
    icon: 'shield-checkmark-outline',
    tone: 'success',
  },
  listing_rejected: { label: 'Listing rejected', icon: 'close-circle-outline', tone: 'danger' },
  ticket_answered: { label: 'Ticket answered', icon: 'chatbubbles-outline' },
  ticket_resolved: { label: 'Ticket resolved', icon: 'checkmark-done', tone: 'success' },
  payout_released: { label: 'Payout released', icon: 'wallet-outline', tone: 'success' },
  booking_refunded: { label: 'Booking refunded', icon: 'return-down-back', tone: 'warning' },
  refund_retried: { label: 'Refund retried', icon: 'refresh-outline' },
  payout_retried: { label: 'Payout retried', icon: 'refresh-outline' },
  account_suspended: { label: 'Account suspended', icon: 'ban-outline', tone: 'danger' },
  account_restored: { label: 'Suspension ended', icon: 'person-outline', tone: 'success' },
  account_erased: { label: 'Account erased', icon: 'trash-outline', tone: 'danger' },
  report_dismissed: { label: 'Report dismissed', icon: 'flag-outline', tone: 'neutral' },
  report_resolved: { label: 'Report upheld', icon: 'flag-outline', tone: 'warning' },
  review_hidden: { label: 'Review hidden', icon: 'eye-off-outline', tone: 'danger' },
  review_restored: { label: 'Review restored', icon: 'star-outline', tone: 'success' },
  listing_taken_down: { label: 'Listing taken down', icon: 'home-outline', tone: 'danger' },
  rental_request_taken_down: {
    label: 'Request taken down',
    icon: 'megaphone-outline',
    tone: 'danger',
  },
  reset_code_issued: { label: 'Reset code issued', icon: 'key-outline', tone: 'warning' },
};
