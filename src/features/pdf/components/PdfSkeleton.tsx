import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';

const PAGE_INDEXES = [0, 1, 2, 3];
const LINE_WIDTHS = ['72%', '58%', '66%'] as const;

export function PdfSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.container}>
      {PAGE_INDEXES.map((pageIndex) => (
        <View key={pageIndex} style={styles.page}>
          <View style={[styles.line, styles.title]} />
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, gap: SPACING.sm, padding: 6, overflow: 'hidden' },
  page: {
    aspectRatio: 16 / 9,
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.tag,
    backgroundColor: palette.surface,
  },
  line: { height: 10, borderRadius: RADIUS.full, backgroundColor: palette.border },
  title: { width: '48%', height: 18, marginBottom: SPACING.sm },
}));
