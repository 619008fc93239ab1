import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldLayout({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const message = error ?? hint;

  return (
    <View className={clsx('gap-2', className)}>
      <AppText variant="small" weight="bold">
        {label}
      </AppText>
      {children}
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'danger' : 'textMuted'}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
