import { useNavigation } from '@react-navigation/native';
import { getLagosDate } from '@zaure/domain/calendarDates';
import { getErasureTime, type DeletionRequest } from '@zaure/domain/privacy';
import { formatCount, getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEraseUserMutation } from '../../api/privacy';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { countDaysUntil, formatDateTime } from '../../lib/timeFormat';
import { showToast } from '../../lib/toasts';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ListRow } from '../common/ListRow';
import { PillButton } from '../common/PillButton';

const WARNING_DAY_COUNT = 7;

function DaysLeftBadge({ requestedAt }: { requestedAt: string }): ReactElement {
  const erasureDate = getLagosDate(getErasureTime(requestedAt));
  const dayCount = countDaysUntil(erasureDate);
  if (dayCount < 0) return <Badge icon="alert-circle-outline" tone="danger" label="Overdue" />;

  return (
    <Badge
      icon="hourglass-outline"
      tone={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
      label={dayCount === 0 ? 'Due today' : `${formatCount(dayCount, 'day')} left`}
    />
  );
}

export function DeletionRequestCard({ request }: { request: DeletionRequest }): ReactElement {
  const navigation = useNavigation();
  const eraseMutation = useEraseUserMutation(request.id);
  const sheet = useMutationSheet(eraseMutation);

  function handleErased(): void {
    sheet.close();
    showToast('success', 'The data is erased.');
  }

  return (
    <Card className="gap-3 p-4">
      <ListRow
        title={request.displayName}
        maxTitleLines={1}
        subtitle={`Asked ${formatDateTime(request.deletionRequestedAt)}`}
        leading={<Avatar user={request} />}
        onPress={() => navigation.navigate('AdminAccount', { userId: request.id })}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <DaysLeftBadge requestedAt={request.deletionRequestedAt} />
        <PillButton isCompact variant="danger" label="Erase now" onPress={sheet.open} />
      </View>
      <ConfirmationSheet
        {...sheet.props}
        title={`Erase ${getFirstName(request.displayName)}’s data now?`}
        message="Their contacts, photos and everything they wrote are erased, and stays that have not started are cancelled. They lose the chance to withdraw, and this cannot be undone."
        confirmLabel="Erase for good"
        onConfirm={() => eraseMutation.mutate(undefined, { onSuccess: handleErased })}
      />
    </Card>
  );
}
