import { useWindowDimensions } from 'react-native';

import { useTheme } from './ThemeContext';

const MIN_SPLIT_VIEW_WIDTH = 740;
const MIN_REGULAR_HEIGHT = 520;
const MAX_NARROW_WIDTH = 350;
/** Up to this window width, a split view's list column is as narrow as a small phone. */
const MAX_NARROW_SPLIT_VIEW_WIDTH = 790;
const MIN_LARGE_TEXT_SCALE = 1.3;

interface WindowLayout {
  /** The window has room for the side rail and two panes. */
  isSplitView: boolean;
  /** A small phone, or a narrow window or column on a tablet. */
  isNarrow: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** Side-by-side text should stack. */
  isLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const { fontScale } = useTheme();
  const isShort = height < MIN_REGULAR_HEIGHT;
  const isSplitView = width >= MIN_SPLIT_VIEW_WIDTH && !isShort;
  return {
    isSplitView,
    isShort,
    isNarrow: width <= (isSplitView ? MAX_NARROW_SPLIT_VIEW_WIDTH : MAX_NARROW_WIDTH),
    isLargeText: fontScale >= MIN_LARGE_TEXT_SCALE,
  };
}
