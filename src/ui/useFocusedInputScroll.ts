import { type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type ScrollView,
  TextInput,
  type View,
} from 'react-native';

import { SPACING } from '@/theme/layout';

/** Leaves room for a field's label above it and its error below it. */
const INPUT_MARGIN = SPACING.xxl;

type Scrollable = Pick<ScrollView, 'scrollTo'>;

interface FocusedInputScroll {
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  scrollViewProps: {
    ref: (scrollView: Scrollable | null) => void;
    onLayout: (event: LayoutChangeEvent) => void;
    onScroll: (event: { nativeEvent: NativeScrollEvent }) => void;
  };
}

/** Keeps the focused input visible while the keyboard shrinks a scroll view, which iOS does not. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const contentRef = useRef<View>(null);
  const scrollViewRef = useRef<Scrollable>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealInput(_left: number, top: number, _width: number, height: number): void {
    const viewport = viewportRef.current;
    const offset = Math.min(top + height + INPUT_MARGIN - viewport.height, top - INPUT_MARGIN);
    if (offset > viewport.offset) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
  }

  return {
    contentRef,
    scrollViewProps: {
      ref(scrollView) {
        scrollViewRef.current = scrollView;
      },
      onLayout({ nativeEvent: { layout } }) {
        const hasShrunk = layout.height < viewportRef.current.height;
        viewportRef.current.height = layout.height;
        if (!hasShrunk || !contentRef.current) return;
        // `measureLayout` does not call back for an input outside the content.
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, revealInput);
      },
      onScroll({ nativeEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
    },
  };
}
