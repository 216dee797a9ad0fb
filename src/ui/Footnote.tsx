import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/layout';

import { Text } from './Text';

/** Explanatory text under a card or a list. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="secondaryText" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
