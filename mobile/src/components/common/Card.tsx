import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?(): void;
  /** Sets the padding and the layout. */
  className?: string;
}

const CARD_CLASS_NAME = 'rounded-card border border-border bg-surface';

export function Card({ children, onPress, className }: CardProps): ReactElement {
  if (!onPress) return <View className={clsx(CARD_CLASS_NAME, className)}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(CARD_CLASS_NAME, 'active:opacity-70', className)}>
      {children}
    </Pressable>
  );
}
