import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { DisclosureIcon } from './Icon';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An IconCircle, an Avatar or a thumbnail. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has onPress. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  maxTitleLines?: number;
  onPress?(): void;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  maxTitleLines,
  onPress,
  className,
}: ListRowProps): ReactElement {
  const rowClassName = clsx('min-h-11 flex-row items-center gap-3', className);
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText weight="bold" numberOfLines={maxTitleLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && <DisclosureIcon />)}
    </>
  );

  if (!onPress) return <View className={rowClassName}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(rowClassName, 'active:opacity-60')}>
      {content}
    </Pressable>
  );
}
