import type { ReportReason, ReportTargetType } from '@zaure/domain/moderation';
import type { IconName } from '../common/Icon';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  scam: 'Fake or a scam',
  extra_fees: 'Extra fees or payment outside Zaure',
  inaccurate: 'Untrue or misleading',
  abusive: 'Abusive or offensive',
  private_details: 'Shares private details',
  spam: 'Spam or advertising',
  other: 'Something else',
};

interface ReportTargetDisplay {
  label: string;
  /** Completes "Report this …". */
  noun: string;
  icon: IconName;
  reasons: ReportReason[];
}

export const REPORT_TARGET_DISPLAY: Record<ReportTargetType, ReportTargetDisplay> = {
  listing: {
    label: 'Listing',
    noun: 'listing',
    icon: 'home-outline',
    reasons: ['scam', 'inaccurate', 'extra_fees', 'abusive', 'other'],
  },
  review: {
    label: 'Review',
    noun: 'review',
    icon: 'star-outline',
    reasons: ['inaccurate', 'abusive', 'private_details', 'spam', 'other'],
  },
  rental_request: {
    label: 'Rental request',
    noun: 'request',
    icon: 'megaphone-outline',
    reasons: ['scam', 'spam', 'abusive', 'private_details', 'other'],
  },
  message: {
    label: 'Message',
    noun: 'message',
    icon: 'chatbubble-outline',
    reasons: ['extra_fees', 'scam', 'abusive', 'spam', 'other'],
  },
  user: {
    label: 'Person',
    noun: 'person',
    icon: 'person-outline',
    reasons: ['scam', 'extra_fees', 'abusive', 'spam', 'other'],
  },
};
