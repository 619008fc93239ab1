import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { PillButton, type PillButtonProps } from '../common/PillButton';

/** A compact button with a shadow, for use over a list or a map. */
export function FloatingButton(props: PillButtonProps): ReactElement {
  return (
    <View
      style={SHADOWS.floating}
      className={clsx(
        'self-center rounded-full',
        props.variant === 'secondary' && 'border border-border'
      )}>
      <PillButton isCompact {...props} />
    </View>
  );
}
