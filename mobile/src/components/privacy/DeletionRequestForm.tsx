import { formatErasureDate } from '@zaure/domain/privacy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeletionRequestMutation } from '../../api/privacy';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { getCurrentTime } from '../../lib/clock';
import { AppText } from '../common/AppText';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Menu } from '../common/Menu';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { SubmitButton } from '../common/SubmitButton';
import { DataExportRow } from './DataExportRow';
import { DeletionEffects } from './DeletionEffects';
import { ErasureWarnings } from './ErasureWarnings';

export function DeletionRequestForm(): ReactElement {
  const requestMutation = useDeletionRequestMutation('request');
  const sheet = useMutationSheet(requestMutation);

  return (
    <>
      <ScrollBody
        footer={
          <SubmitButton
            variant="danger"
            label="Delete my data"
            offlineAction="delete your data"
            onPress={sheet.open}
          />
        }>
        <View className="gap-1">
          <AppText role="heading" variant="title">
            Before you go
          </AppText>
          <AppText color="textMuted">This closes your Zaure account.</AppText>
        </View>
        <ErasureWarnings />
        <DeletionEffects />
        <Menu>
          <DataExportRow subtitle="Keep a copy first." />
        </Menu>
      </ScrollBody>
      <ConfirmationSheet
        {...sheet.props}
        title="Delete your data?"
        message={`By ${formatErasureDate(getCurrentTime())} we will erase your name, contacts, photos, saved items and everything you wrote, and cancel stays that have not started. Bookings and payments stay under “Deleted user”.`}
        confirmLabel="Yes, delete my data"
        cancelLabel="Keep my account"
        onConfirm={() => requestMutation.mutate(undefined, { onSuccess: sheet.close })}>
        <Notice icon="arrow-undo-outline" message="You can change your mind until it is erased." />
      </ConfirmationSheet>
    </>
  );
}
