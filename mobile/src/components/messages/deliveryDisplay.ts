import type { DeliveryStatus } from '../../lib/chatMessages';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../common/Icon';

export const DELIVERY_DISPLAY: Record<
  DeliveryStatus,
  { label: string; icon: IconName; color: ColorName }
> = {
  sending: { label: 'Sending', icon: 'time-outline', color: 'textMuted' },
  waiting: { label: 'Waiting', icon: 'time-outline', color: 'textMuted' },
  failed: { label: 'Failed', icon: 'alert-circle', color: 'danger' },
  sent: { label: 'Sent', icon: 'checkmark', color: 'textMuted' },
  read: { label: 'Read', icon: 'checkmark-done', color: 'brand' },
};
