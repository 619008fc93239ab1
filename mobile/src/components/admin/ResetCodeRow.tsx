import { formatPhoneNumber } from '@zaure/domain/identifiers';
import { RESET_CODE_LIFETIME_MINUTES } from '@zaure/domain/passwordReset';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIssueResetCodeMutation } from '../../api/adminAccounts';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { dialPhoneNumber } from '../../lib/contactApps';
import { AppText } from '../common/AppText';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { MenuRow } from '../common/Menu';

interface ResetCodeRowProps {
  userId: string;
  phone: string;
}

export function ResetCodeRow({ userId, phone }: ResetCodeRowProps): ReactElement {
  const issueMutation = useIssueResetCodeMutation(userId);
  const sheet = useMutationSheet(issueMutation);
  const code = issueMutation.data?.code;
  const phoneText = formatPhoneNumber(phone);

  return (
    <>
      <MenuRow icon="key-outline" title="Issue a reset code" onPress={sheet.open} />
      {code ? (
        <ConfirmationSheet
          {...sheet.props}
          title="Read out this code"
          message={`It works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes. They tap “Forgot password?”, type their number, then tap “Enter it”.`}
          variant="primary"
          confirmLabel={`Call ${phoneText}`}
          cancelLabel="Done"
          mutation={undefined}
          onConfirm={() => dialPhoneNumber(phone)}>
          <View className="items-center rounded-card bg-brandTint py-5">
            <AppText selectable variant="display" color="brand" className="tracking-[6px]">
              {code}
            </AppText>
          </View>
        </ConfirmationSheet>
      ) : (
        <ConfirmationSheet
          {...sheet.props}
          title="Issue a reset code?"
          message={`Whoever has the code can take over this account. Give it only by calling ${phoneText} yourself, never by email or to a caller.`}
          variant="primary"
          confirmLabel="Issue code"
          onConfirm={issueMutation.mutate}
        />
      )}
    </>
  );
}
