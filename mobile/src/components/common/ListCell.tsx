import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's CellRendererComponent. Each onLayout is bound to a row index, and FlashList throws if
 * a layout event arrives after the list has shrunk below it: Shopify/flash-list#2291.
 */
export function ListCell({
  onLayout,
  ...viewProps
}: ViewProps & { ref?: Ref<View> }): ReactElement {
  const currentHandlerRef = useRef(onLayout);

  useLayoutEffect(() => {
    currentHandlerRef.current = onLayout;
    return () => {
      currentHandlerRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentHandlerRef.current?.(event)} />;
}
