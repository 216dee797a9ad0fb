import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { removeFloatError } from '@/domain/grades/rounding';
import type { ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';

interface ResultCardProps {
  /** Null if nothing is graded. */
  headline: { figure: string; qualifier: string; bandName?: string } | null;
  /** The filled segments of the bar, as percentages of its width. */
  gradedShares: readonly number[];
  caption: string;
  tone: ToneName;
}

export function ResultCard({
  headline,
  gradedShares,
  caption,
  tone,
}: ResultCardProps): ReactElement {
  const { palette } = useTheme();
  const { color, tint } = palette.tones[tone];
  const remainingShare = removeFloatError(100 - sum(gradedShares));
  return (
    <View accessible style={[styles.card, { backgroundColor: tint }]}>
      {headline ? (
        <View style={styles.headline}>
          <Text variant="display" color={tone}>
            {headline.figure}
          </Text>
          <Text weight={600} color={tone} style={styles.qualifier}>
            {headline.qualifier}
          </Text>
          {headline.bandName !== undefined && (
            <Tag
              label={headline.bandName}
              tone={tone}
              style={[styles.band, { backgroundColor: palette.surface }]}
            />
          )}
        </View>
      ) : (
        <Text variant="title" color={tone}>
          Nothing marked yet
        </Text>
      )}
      <View style={styles.bar}>
        {gradedShares
          .filter((share) => share > 0)
          .map((share, index) => (
            <View
              key={index}
              style={[styles.segment, { flexGrow: share, backgroundColor: color }]}
            />
          ))}
        {remainingShare > 0 && (
          <View
            style={[
              styles.segment,
              styles.remaining,
              { flexGrow: remainingShare, backgroundColor: color },
            ]}
          />
        )}
      </View>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: SPACING.xs,
    columnGap: SPACING.sm,
  },
  qualifier: { flexGrow: 1, marginBottom: 5 },
  band: { marginBottom: SPACING.xs },
  bar: { flexDirection: 'row', gap: 3, marginTop: SPACING.xs },
  segment: { height: 10, borderRadius: RADIUS.full },
  remaining: { opacity: 0.22 },
});
