import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { CompactHeader, HeaderProvider } from './CompactHeader';
import { SurfaceContext, type SurfaceName } from './SurfaceContext';
import { useTheme } from './ThemeContext';
import { ToastClearance } from './ToastClearance';
import { useLayoutHeight } from './useLayoutHeight';

/** The height of the screen's footer with its safe area, or null if the screen has none. */
export const FooterHeightContext = createContext<number | null>(null);

export interface ScreenLayoutProps {
  children: ReactNode;
  /** The title shown after scrolling. Defaults to the title of the screen's `ScreenHeader`. */
  compactTitle?: string;
  /** The main buttons. They stay above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Draws a line above the footer, for content that usually scrolls behind it. */
  hasFooterBorder?: boolean;
  surface?: SurfaceName;
}

/** A screen that does not scroll by itself. It keeps clear of the status bar and the keyboard. */
export function Screen({
  children,
  compactTitle,
  footer,
  hasFooterBorder = false,
  surface = 'background',
}: ScreenLayoutProps): ReactElement {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, onFooterLayout] = useLayoutHeight();

  return (
    <SurfaceContext value={surface}>
      <View
        style={[
          styles.fill,
          {
            backgroundColor: palette[surface],
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.fill, { paddingTop: insets.top }]}
        >
          <View style={styles.fill}>
            <HeaderProvider compactTitle={compactTitle}>
              <FooterHeightContext value={footer ? footerHeight : null}>
                {children}
              </FooterHeightContext>
              <CompactHeader surface={surface} />
            </HeaderProvider>
          </View>
          {Boolean(footer) && hasFooterBorder && (
            <View style={[styles.footerBorder, { backgroundColor: palette.border }]} />
          )}
          {Boolean(footer) && (
            <ToastClearance>
              <View
                onLayout={onFooterLayout}
                style={[
                  screenStyles.column,
                  styles.footer,
                  { paddingBottom: insets.bottom + SPACING.sm },
                ]}
              >
                {footer}
              </View>
            </ToastClearance>
          )}
        </KeyboardAvoidingView>
      </View>
    </SurfaceContext>
  );
}

export const screenStyles = StyleSheet.create({
  /** The screen margins, centred on a wide window. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footerBorder: { height: 1 },
  footer: { paddingTop: SPACING.md, gap: SPACING.xs },
});
