import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { listLoadedItems } from '../../api/pagination';
import { useTenantRentalRequestsQuery } from '../../api/rentalRequests';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { IconCard } from '../common/IconCard';

/** Home's entry to the form or, while the tenant has open requests, to those. */
export function RequestInvitationCard(): ReactElement {
  const navigation = useNavigation();
  const runSignedIn = useSignInGuard();
  const { data } = useTenantRentalRequestsQuery();
  const openRequests = listLoadedItems(data).filter(({ status }) => status === 'open');

  if (openRequests.length === 0) {
    return (
      <IconCard
        icon="megaphone-outline"
        title="Let owners come to you"
        subtitle="Post your needs and budget"
        onPress={() => runSignedIn(() => navigation.navigate('RentalRequestForm'))}
      />
    );
  }

  const responseCount = openRequests.reduce((total, request) => total + request.responseCount, 0);
  const responseText =
    responseCount > 0 ? formatCount(responseCount, 'response') : 'waiting for owners';
  return (
    <IconCard
      icon="megaphone-outline"
      title="My rental requests"
      subtitle={`${openRequests.length} open · ${responseText}`}
      onPress={() => navigation.navigate('TenantRentalRequests')}
    />
  );
}
