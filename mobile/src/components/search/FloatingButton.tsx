import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { PillButton, type PillButtonProps } from '../common/PillButton';

/** A compact button with a shadow, for use over a list or a map. */
export function FloatingButton(props: PillButtonProps): ReactElement {
  return (
    <View style={SHADOWS.floating} className="self-center rounded-full">
      <PillButton isCompact {...props} />
    </View>
  );
}
