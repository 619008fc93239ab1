import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsCoveredBySheet } from '../../stores/sheetStore';

interface AccessibilityLayerProps extends ViewProps {
  /** The sheet that contains this view. Undefined for the navigator. */
  sheetId?: string;
}

/** A view that screen readers skip while a sheet covers it. Android has no aria-modal. */
export function AccessibilityLayer({
  sheetId,
  ...viewProps
}: AccessibilityLayerProps): ReactElement {
  const isCovered = useIsCoveredBySheet(sheetId);

  // Without collapsable={false}, a change of aria-hidden would reparent the native children.
  return <View {...viewProps} aria-hidden={isCovered} collapsable={false} />;
}
