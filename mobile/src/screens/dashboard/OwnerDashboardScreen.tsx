import { formatDate } from '@zaure/domain/calendarDates';
import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useDashboardQuery } from '../../api/dashboard';
import { invalidateResources } from '../../api/queryClient';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScrollBody } from '../../components/common/ScrollBody';
import { SkeletonBlock, SkeletonGroup } from '../../components/common/Skeletons';
import { TabHeader } from '../../components/common/TabHeader';
import { DashboardContent } from '../../components/dashboard/DashboardContent';
import { FirstListingInvitation } from '../../components/dashboard/FirstListingInvitation';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getToday } from '../../lib/clock';
import { useCurrentUser } from '../../stores/sessionStore';

function DashboardSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4 px-6 pt-4">
      <SkeletonBlock className="h-[116px] rounded-sheet" />
      <SkeletonBlock className="h-6 w-44 rounded-full" />
      <SkeletonBlock className="h-40 rounded-card" />
      <SkeletonBlock className="h-[70px] rounded-card" />
      <SkeletonBlock className="h-[70px] rounded-card" />
    </SkeletonGroup>
  );
}

export function OwnerDashboardScreen(): ReactElement {
  const user = useCurrentUser();
  const dashboardQuery = useDashboardQuery();
  useRefetchOnFocus(dashboardQuery);

  const dashboard = dashboardQuery.data;
  if (dashboard && !dashboard.hasListings) return <FirstListingInvitation />;

  return (
    <>
      <TabHeader
        overline={formatDate(getToday(), 'dddd D MMMM')}
        title={user ? `Hello, ${getFirstName(user.displayName)}` : 'Hello'}
        action={<NotificationBell />}
      />
      {dashboard ? (
        <ScrollBody
          onRefresh={() => invalidateResources('dashboard', 'inspections', 'rentalRequests')}
          className="gap-4 px-6 pt-4">
          <DashboardContent dashboard={dashboard} />
        </ScrollBody>
      ) : (
        <QueryFallback query={dashboardQuery} skeleton={<DashboardSkeleton />} />
      )}
    </>
  );
}
