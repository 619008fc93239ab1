import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useErasureImpactQuery } from '../../api/privacy';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { IconCard } from '../common/IconCard';
import { Notice } from '../common/Notice';

/** What erasure would cost this user. DeletionEffects states the same rules without a request. */
export function ErasureWarnings(): ReactElement | null {
  const navigation = useNavigation();
  const impactQuery = useErasureImpactQuery();
  useRefetchOnFocus(impactQuery);
  if (!impactQuery.data) return null;
  const { cancelledStayCount, cancelledGuestStayCount, isBankAccountMissing } = impactQuery.data;

  return (
    <>
      {cancelledStayCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(cancelledStayCount, 'stay')} that you booked will be cancelled when we erase your data.`}
        />
      )}
      {cancelledGuestStayCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(cancelledGuestStayCount, 'booking')} of your places will be cancelled and refunded in full.`}
        />
      )}
      {isBankAccountMissing && (
        <IconCard
          icon="business-outline"
          tone="warning"
          title="Add your bank account"
          subtitle="We owe you money and have nowhere to send it."
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      )}
    </>
  );
}
