import type { CalendarExport } from '@zaure/domain/calendarSync';
import type { ReactElement } from 'react';
import { Share, View } from 'react-native';
import { useResetExportMutation } from '../../api/calendarSync';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { showErrorToast, showToast } from '../../lib/toasts';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { CopyButton } from '../common/CopyButton';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { TextButton } from '../common/TextButton';
import { formatSyncTime } from './feedLabels';

interface ExportSectionProps {
  listingId: string;
  calendarExport: CalendarExport;
}

export function ExportSection({ listingId, calendarExport }: ExportSectionProps): ReactElement {
  const { url, lastReadAt } = calendarExport;
  const resetMutation = useResetExportMutation(listingId);
  const sheet = useMutationSheet(resetMutation);

  function handleResetSuccess(): void {
    sheet.close();
    showToast('success', 'Your new link is ready. The old one has stopped working.');
  }

  return (
    <Section title="Your Zaure calendar">
      <AppText variant="small" color="textMuted" className="-mt-2">
        Paste this link where the other site says “Import calendar”. It shares the nights booked or
        blocked on Zaure, never names. Nights from your other calendars are not passed on.
      </AppText>
      <Card className="px-4 pb-1">
        <ListRow
          title="Private link"
          subtitle={
            lastReadAt ? `Last opened ${formatSyncTime(lastReadAt)}` : 'No site has opened it yet'
          }
          leading={<IconCircle icon="link-outline" tone={lastReadAt ? 'success' : 'brand'} />}
          className="py-3.5"
        />
        <View className="flex-row items-center rounded-field bg-surfaceSubtle pl-3.5">
          <AppText variant="small" numberOfLines={1} className="flex-1">
            {url}
          </AppText>
          <CopyButton name="calendar link" text={url} />
        </View>
        <View className="flex-row flex-wrap justify-between pt-1">
          <TextButton
            icon="share-outline"
            label="Share link"
            onPress={() => Share.share({ message: url }).catch(showErrorToast)}
          />
          <TextButton color="danger" label="Reset link" onPress={sheet.open} />
        </View>
      </Card>
      <ConfirmationSheet
        {...sheet.props}
        title="Reset your link?"
        message="The current link stops working at once. Other sites will not see new Zaure bookings until you give them the new link."
        confirmLabel="Make a new link"
        onConfirm={() => resetMutation.mutate(undefined, { onSuccess: handleResetSuccess })}
      />
    </Section>
  );
}
