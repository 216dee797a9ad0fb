import { type RefAttributes, useEffect, useRef } from 'react';
import {
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { useLayoutHeight } from './useLayoutHeight';

/** Leaves room under the caret for the field's padding and its error message. */
const CARET_MARGIN = 40;
const RESIZE_DEBOUNCE_MS = 80;

export type KeyboardAwareScrollProps = KeyboardAwareScrollViewProps &
  RefAttributes<KeyboardAwareScrollViewRef>;

/** Configures a `KeyboardAwareScrollView` whose container keeps a footer above the keyboard. */
export function useKeyboardAwareScrollProps(footerHeight: number): KeyboardAwareScrollProps {
  const ref = useRef<KeyboardAwareScrollViewRef>(null);
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const [viewportHeight, onLayout] = useLayoutHeight();

  // A bottom sheet can finish resizing after the keyboard has opened.
  useEffect(() => {
    if (keyboardHeight === 0) return;
    const timer = setTimeout(() => ref.current?.assureFocusedInputVisible(), RESIZE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [keyboardHeight, viewportHeight]);

  return {
    ref,
    onLayout,
    mode: 'layout',
    bottomOffset: footerHeight + CARET_MARGIN,
    // The container has already shrunk by `keyboardHeight`, so the content needs no spacer.
    extraKeyboardSpace: -keyboardHeight,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
  };
}
