import { useNavigation } from '@react-navigation/native';
import { RECORD_KIND_BY_AUDIT_ACTION, type AuditEntry } from '@zaure/domain/audit';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { formatTimeOfDay } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { AUDIT_ACTION_DISPLAY } from './auditDisplay';
import { SUSPENSION_REASON_LABELS } from './suspensionLabels';

// For an action that a newer server records and this version of the app does not have.
const UNKNOWN_ACTION_DISPLAY = { label: 'Admin action', icon: 'reader-outline' } as const;

/** "Tunde Bakare · ₦60,000". */
function formatSubtitle({ user, details }: AuditEntry): string {
  const parts = [user.displayName];
  if (details.amountKobo !== undefined) parts.push(formatNaira(details.amountKobo));
  if (details.suspensionReason) parts.push(SUSPENSION_REASON_LABELS[details.suspensionReason]);
  return parts.join(' · ');
}

/** Opens the entry's record, or the affected account when the record has no screen. */
export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const navigation = useNavigation();
  const { label, ...iconProps } = AUDIT_ACTION_DISPLAY[entry.action] ?? UNKNOWN_ACTION_DISPLAY;

  function openRecord(): void {
    switch (RECORD_KIND_BY_AUDIT_ACTION[entry.action]) {
      case 'listing':
        return navigation.navigate('Listing', { listingId: entry.recordId });
      case 'ticket':
        return navigation.navigate('AdminTicket', { ticketId: entry.recordId });
      case 'booking':
        return navigation.navigate('AdminBooking', { bookingId: entry.recordId });
      default:
        return navigation.navigate('AdminAccount', { userId: entry.user.id });
    }
  }

  return (
    <ListRow
      title={label}
      subtitle={formatSubtitle(entry)}
      leading={<IconCircle {...iconProps} />}
      onPress={openRecord}
      className="py-2.5">
      <AppText variant="caption" color="textMuted">
        By {entry.admin.displayName} at {formatTimeOfDay(entry.createdAt)}
      </AppText>
    </ListRow>
  );
}
