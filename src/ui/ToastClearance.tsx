import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useSyncExternalStore,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View, type ViewProps } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useLayoutHeight } from './useLayoutHeight';
import { useLayoutWidth } from './useLayoutWidth';

type PaneName = 'screen' | 'note' | 'sheet';

interface PaneLayout {
  /** Undefined for a pane that fills the window. */
  width?: number;
  /** The height at the bottom of the pane that toasts must not cover. */
  clearance: number;
}

const paneStores = {
  screen: createStore<PaneLayout>(() => ({ clearance: 0 })),
  note: createStore<PaneLayout>(() => ({ clearance: 0 })),
  sheet: createStore<PaneLayout>(() => ({ clearance: 0 })),
};
const toastHeightStore = createStore(() => 0);
const PaneNameContext = createContext<PaneName>('screen');

export function useToastPaneLayout(paneName: PaneName): PaneLayout {
  return useStore(paneStores[paneName]);
}

/** Wraps the note pane, which shows the toasts while a note is open. */
export function NoteToastPane({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      style={styles.pane}
      onLayout={({ nativeEvent }) => paneStores.note.setState({ width: nativeEvent.layout.width })}
    >
      <PaneNameContext value="note">{children}</PaneNameContext>
    </View>
  );
}

function addClearance(paneName: PaneName, height: number): void {
  if (height === 0) return;
  paneStores[paneName].setState(({ clearance }) => ({ clearance: clearance + height }));
}

/** Raises the pane's toasts by `height` while the calling component is mounted. */
export function useToastClearance(paneName: PaneName, height: number): void {
  useEffect(() => {
    addClearance(paneName, height);
    return () => addClearance(paneName, -height);
  }, [paneName, height]);
}

/** Unlike `useIsFocused`, this works on the failure screens, which are outside the navigator. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (listener: () => void) => {
      navigation?.addListener('focus', listener);
      navigation?.addListener('blur', listener);
      return () => {
        navigation?.removeListener('focus', listener);
        navigation?.removeListener('blur', listener);
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

/** Returns the `onLayout` of a pane at the window's right edge, which holds the toasts if `isEnabled`. */
export function useDetailPaneToasts(isEnabled: boolean): (event: LayoutChangeEvent) => void {
  const [width, handleLayout] = useLayoutWidth(0);
  const isActive = useIsScreenFocused() && isEnabled;
  useEffect(() => {
    if (!isActive) return;
    paneStores.screen.setState({ width });
    return () => paneStores.screen.setState({ width: undefined });
  }, [isActive, width]);
  return handleLayout;
}

/** Controls at the bottom of a pane, which toasts stay above. The lowest includes the safe area. */
export function ToastClearance(props: Omit<ViewProps, 'onLayout'>): ReactElement {
  const paneName = use(PaneNameContext);
  const [height, onLayout] = useLayoutHeight();
  useToastClearance(paneName, useIsScreenFocused() ? height : 0);
  return <View {...props} onLayout={onLayout} />;
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});

export function recordToastHeight({ nativeEvent }: LayoutChangeEvent): void {
  toastHeightStore.setState(nativeEvent.layout.height);
}

/** Returns the height of the latest toast, which depends on its message and the text size. */
export function useToastHeight(): number {
  return useStore(toastHeightStore);
}
