import { BlockedUsersScreen } from '../../screens/moderation/BlockedUsersScreen';
import { DataDeletionScreen } from '../../screens/privacy/DataDeletionScreen';
import { DeletionQueueScreen } from '../../screens/privacy/DeletionQueueScreen';

export const PRIVACY_ROUTES = {
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'blocked-people' },
  DataDeletion: { screen: DataDeletionScreen, linking: 'delete-my-data' },
  DeletionQueue: { screen: DeletionQueueScreen, linking: 'admin/deletion-requests' },
};
