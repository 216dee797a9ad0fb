import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width and its `onLayout` handler. It ignores the 0 that a hidden tab reports. */
export function useLayoutWidth(initialWidth: number): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setWidth(layout.width);
  }

  return [width, handleLayout];
}
