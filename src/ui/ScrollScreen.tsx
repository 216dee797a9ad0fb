import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/layout';

import { Screen, type ScreenLayoutProps, screenStyles } from './Screen';

interface ScrollScreenProps extends ScreenLayoutProps {
  /** Stays in place above the content. Usually a `TopBar`. */
  topBar?: ReactNode;
}

export function ScrollScreen({
  topBar,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.xl + (screenProps.footer ? 0 : insets.bottom);

  return (
    <Screen {...screenProps}>
      {topBar}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[screenStyles.column, styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
