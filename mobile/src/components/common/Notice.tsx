import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { getErrorMessage } from '../../lib/errors';
import { TONES, type Tone } from '../../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle-outline',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** A screen reader reads an alert when it appears. Pass false for a stored status. */
  isAlert?: boolean;
}

export function Notice({
  message,
  tone = 'brand',
  icon = DEFAULT_ICONS[tone],
  isAlert = tone === 'danger',
}: NoticeProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];
  useScreenReaderAnnouncement(isAlert ? message : undefined);

  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      className={clsx('flex-row gap-2.5 rounded-field px-3.5 py-3', backgroundClassName)}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="small" weight="semibold" color={color} className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

export function ErrorNotice({ error }: { error: Error }): ReactElement {
  return <Notice tone="danger" message={getErrorMessage(error)} />;
}
