import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, which is 0 until it is measured, and the view's `onLayout` handler. */
export function useLayoutHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight(Math.ceil(nativeEvent.layout.height))];
}
