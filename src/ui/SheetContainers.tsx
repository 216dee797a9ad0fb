import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  FLOATING_SHADOW,
  MAX_CONTENT_WIDTH,
  RADIUS,
  SPACING,
} from '@/theme/layout';

import { createThemedStyles } from './createThemedStyles';
import { useToastHeight } from './ToastClearance';

const HANDLE_HEIGHT = 21;
const SHEET_TOP_MARGIN = SPACING.sm;
const DIALOG_WIDTH = 520;
const DIALOG_MARGIN = SPACING.xl;
const TOAST_MARGIN = SPACING.sm;

/** False on a screen and in a dialog. */
export const IsInBottomSheetContext = createContext(false);

/** Returns the page height above which the content scrolls while the keyboard is closed. */
export function useMaxPageHeight(): number {
  const isInBottomSheet = use(IsInBottomSheetContext);
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  if (isInBottomSheet) return height - top - SHEET_TOP_MARGIN - HANDLE_HEIGHT;
  return height - top - bottom - 2 * DIALOG_MARGIN;
}

/** Returns the clearance that puts a toast outside the page if there is room, else above its footer. */
export function usePageToastClearance(pageHeight: number, footerHeight: number): number {
  const isInBottomSheet = use(IsInBottomSheetContext);
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const requiredHeight = useToastHeight() + 2 * TOAST_MARGIN;
  const freeHeight = Math.max(0, useMaxPageHeight() - keyboardHeight - pageHeight);
  if (isInBottomSheet)
    return freeHeight >= requiredHeight ? HANDLE_HEIGHT + pageHeight : footerHeight;
  const bottomMargin = DIALOG_MARGIN + freeHeight / 2;
  return bottomMargin >= requiredHeight ? 0 : bottom + bottomMargin + footerHeight;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

interface BottomSheetContainerProps {
  /** The height that the topmost page needs. The sheet limits it to the window. */
  pageHeight: number;
  canSwipeToClose: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheetContainer({
  pageHeight,
  canSwipeToClose,
  onClose,
  children,
}: BottomSheetContainerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const snapPoints = useMemo(() => [HANDLE_HEIGHT + pageHeight], [pageHeight]);
  return (
    <View style={styles.column}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top + SHEET_TOP_MARGIN}
        // Dynamic sizing measures one scroll view, and each page has its own.
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        enablePanDownToClose={canSwipeToClose}
        keyboardBlurBehavior="restore"
        animationConfigs={{ duration: ANIMATION_DURATION_MS }}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={styles.sheet}
        onClose={onClose}
      >
        <IsInBottomSheetContext value>{children}</IsInBottomSheetContext>
      </BottomSheet>
    </View>
  );
}

/** Centres `children` in the part of the window that the keyboard leaves. */
export function DialogContainer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // An `entering` animation hides the first frame on the web, where `autoFocus` then has no effect.
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: ANIMATION_DURATION_MS })), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.dialogArea}>
      <Animated.View
        style={[
          styles.dialog,
          fadeStyle,
          { marginTop: top + DIALOG_MARGIN, marginBottom: bottom + DIALOG_MARGIN },
        ]}
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    backgroundColor: palette.background,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    // In a dark palette the backdrop alone does not show the sheet's edge.
    boxShadow: `0 0 0 1px ${palette.border}`,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: {
    width: 36,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: palette.controlBorder,
    opacity: 0.5,
  },
  dialogArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: DIALOG_WIDTH,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.background,
    boxShadow: FLOATING_SHADOW,
  },
}));
