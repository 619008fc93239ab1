import { NOTIFICATION_CATEGORIES } from '@zaure/domain/notifications';
import type { ReactElement } from 'react';
import { usePushPreferencesQuery } from '../../api/notifications';
import { AppText } from '../../components/common/AppText';
import { Menu } from '../../components/common/Menu';
import { OfflineHint } from '../../components/common/OfflineHint';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScrollBody } from '../../components/common/ScrollBody';
import { RowListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { PushCategoryRow } from '../../components/notifications/PushCategoryRow';
import { PushPermissionCard } from '../../components/notifications/PushPermissionCard';

export function PushPreferencesScreen(): ReactElement {
  const preferencesQuery = usePushPreferencesQuery();
  const mutedCategories = preferencesQuery.data?.mutedCategories;

  return (
    <>
      <StackHeader title="Notification settings" />
      {mutedCategories ? (
        <ScrollBody>
          <PushPermissionCard />
          <AppText color="textMuted">
            Choose what we send to your phone. Everything still appears under Notifications.
          </AppText>
          <OfflineHint action="change these settings" />
          <Menu>
            {NOTIFICATION_CATEGORIES.map((category) => (
              <PushCategoryRow
                key={category}
                category={category}
                isEnabled={!mutedCategories.includes(category)}
              />
            ))}
          </Menu>
        </ScrollBody>
      ) : (
        <QueryFallback query={preferencesQuery} skeleton={<RowListSkeleton />} />
      )}
    </>
  );
}
