import { type ReactElement, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStore, useStore } from 'zustand';

const totalHeightStore = createStore(() => 0);

/** Returns the total height of the mounted `ToastClearance` views. */
export function useToastClearance(): number {
  return useStore(totalHeightStore);
}

/** A view at the bottom of the note pane that toasts stay above. The lowest includes the safe area. */
export function ToastClearance(props: Omit<ViewProps, 'onLayout'>): ReactElement {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    totalHeightStore.setState((totalHeight) => totalHeight + height);
    return () => totalHeightStore.setState((totalHeight) => totalHeight - height);
  }, [height]);

  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
