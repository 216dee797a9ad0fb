import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Drops a layout event that arrives after its row was removed, on which FlashList throws:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCellContainer({
  onLayout,
  ...props
}: ViewProps & { ref?: Ref<View> }): ReactElement {
  const layoutHandlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    layoutHandlerRef.current = onLayout;
    return () => {
      layoutHandlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => layoutHandlerRef.current?.(event)} />;
}
