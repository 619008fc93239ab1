import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTenantRentalRequestsQuery } from '../../api/rentalRequests';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { PillButton, type PillButtonProps } from '../../components/common/PillButton';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { SignedOutView } from '../../components/common/SignedOutView';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { TenantRequestCard } from '../../components/rentalRequests/TenantRequestCard';
import { useIsSignedIn } from '../../stores/sessionStore';

function TenantRequestList(): ReactElement {
  const navigation = useNavigation();
  const requestsQuery = useTenantRentalRequestsQuery();
  const hasRequests = requestsQuery.data?.pages.some((page) => page.items.length > 0);
  const postAction: PillButtonProps = {
    icon: 'add',
    label: 'Post a request',
    onPress: () => navigation.navigate('RentalRequestForm'),
  };

  return (
    <>
      <PagedList
        query={requestsQuery}
        skeleton={<CardListSkeleton />}
        emptyView={
          <EmptyView
            icon="megaphone"
            title="No requests yet"
            message="Post your needs and budget, and owners will respond with their places."
            action={postAction}
          />
        }
        renderItem={(rentalRequest) => <TenantRequestCard rentalRequest={rentalRequest} />}
      />
      {hasRequests && (
        <ScreenFooter>
          <PillButton {...postAction} />
        </ScreenFooter>
      )}
    </>
  );
}

export function TenantRentalRequestsScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();

  return (
    <>
      <StackHeader title="My rental requests" />
      {isSignedIn ? (
        <TenantRequestList />
      ) : (
        <SignedOutView
          icon="megaphone"
          title="Let owners come to you"
          message="Sign in to post your needs and budget, and hear from owners in that area."
        />
      )}
    </>
  );
}
