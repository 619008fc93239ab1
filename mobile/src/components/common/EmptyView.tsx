import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconIllustration } from './IconIllustration';
import { PillButton, type PillButtonProps } from './PillButton';

export interface EmptyViewProps {
  /** A filled icon. */
  icon: IconName;
  title: string;
  message: string;
  action?: Omit<PillButtonProps, 'className'>;
  /** Secondary actions. */
  children?: ReactNode;
}

/** The layout of every empty, error, offline and signed-out state. */
export function EmptyView({
  icon,
  title,
  message,
  action,
  children,
}: EmptyViewProps): ReactElement {
  const isCompact = useIsShortWindow();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={clsx(
        'grow items-center justify-center',
        isCompact ? 'gap-4 px-6 py-3' : 'gap-6 px-8 py-8'
      )}>
      <IconIllustration icon={icon} />
      <View className="max-w-full gap-2">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {message}
        </AppText>
      </View>
      <View className="max-w-full items-center gap-2">
        {action && <PillButton {...action} className="min-w-44" />}
        {children}
      </View>
    </ScrollView>
  );
}
