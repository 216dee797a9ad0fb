import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/layout';

import { Screen, type ScreenLayoutProps, screenStyles } from './Screen';
import { useFocusedInputScroll } from './useFocusedInputScroll';

const SCROLL_EVENT_INTERVAL_MS = 100;

interface ScrollBodyProps {
  children: ReactNode;
  /** A footer already keeps clear of the home indicator. */
  hasFooter?: boolean;
}

/** The scrolling column that fills a `Screen`. */
export function ScrollBody({ children, hasFooter = false }: ScrollBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { contentRef, scrollViewProps } = useFocusedInputScroll();
  const paddingBottom = SPACING.xl + (hasFooter ? 0 : insets.bottom);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.contentContainer}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      {...scrollViewProps}
    >
      <View ref={contentRef} style={[screenStyles.column, styles.content, { paddingBottom }]}>
        {children}
      </View>
    </ScrollView>
  );
}

interface ScrollScreenProps extends ScreenLayoutProps {
  /** Stays in place above the content. Usually a `TopBar`. */
  topBar?: ReactNode;
}

export function ScrollScreen({
  topBar,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      {topBar}
      <ScrollBody hasFooter={Boolean(screenProps.footer)}>{children}</ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  contentContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md },
});
