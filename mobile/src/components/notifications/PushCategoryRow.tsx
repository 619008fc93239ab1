import type { NotificationCategory } from '@zaure/domain/notifications';
import type { ReactElement } from 'react';
import { useSetPushPreferenceMutation } from '../../api/notifications';
import { NOTIFICATION_CATEGORY_LABELS } from '../../lib/notificationCategories';
import { useIsOnline } from '../../stores/connectionStore';
import { MenuRow } from '../common/Menu';
import { Toggle } from '../common/Toggle';
import { CATEGORY_ICONS } from './notificationIcons';

interface PushCategoryRowProps {
  category: NotificationCategory;
  isEnabled: boolean;
}

/** The switch moves at once, and moves back if the change fails. */
export function PushCategoryRow({ category, isEnabled }: PushCategoryRowProps): ReactElement {
  const isOnline = useIsOnline();
  const mutation = useSetPushPreferenceMutation();
  const { name, description } = NOTIFICATION_CATEGORY_LABELS[category];

  const toggle = (
    <Toggle
      label={name}
      isOn={mutation.isPending ? mutation.variables.isEnabled : isEnabled}
      isDisabled={!isOnline}
      onChange={(isOn) => mutation.mutate({ category, isEnabled: isOn })}
    />
  );
  return (
    <MenuRow
      icon={CATEGORY_ICONS[category]}
      title={name}
      subtitle={description}
      trailing={toggle}
    />
  );
}
