import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { useLargeTitle } from './CompactHeader';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** A short line above the title. */
  overline?: string;
  /** A sentence under the title. */
  description?: string;
  /** Icon buttons beside the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  description,
  children,
}: ScreenHeaderProps): ReactElement {
  useLargeTitle(title);
  return (
    <View style={styles.header}>
      {Boolean(overline) && (
        <Text variant="section" weight={500} color="secondaryText">
          {overline}
        </Text>
      )}
      <View style={styles.titleRow}>
        <Text role="heading" variant="largeTitle" style={styles.title}>
          {title}
        </Text>
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
      {Boolean(description) && (
        <Text color="secondaryText" style={styles.description}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingLeft: SPACING.xs },
  titleRow: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  // With `flexShrink` too, Yoga would squeeze the title instead of wrapping the row.
  title: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  description: { marginVertical: SPACING.xs },
});
