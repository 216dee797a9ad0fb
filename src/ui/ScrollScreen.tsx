import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/layout';

import { useHeaderScrollProps } from './CompactHeader';
import { Screen, type ScreenLayoutProps, screenStyles, FooterHeightContext } from './Screen';
import { useKeyboardAwareScrollProps } from './useKeyboardAwareScrollProps';

/** The scrolling column that fills a `Screen`. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const footerHeight = use(FooterHeightContext);
  const keyboardProps = useKeyboardAwareScrollProps(footerHeight ?? 0);
  const headerProps = useHeaderScrollProps();
  // A footer already keeps clear of the home indicator.
  const paddingBottom = SPACING.xl + (footerHeight === null ? insets.bottom : 0);

  return (
    <KeyboardAwareScrollView
      contentContainerStyle={styles.contentContainer}
      {...keyboardProps}
      {...headerProps}
    >
      <View style={[screenStyles.column, styles.content, { paddingBottom }]}>{children}</View>
    </KeyboardAwareScrollView>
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
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  contentContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md },
});
