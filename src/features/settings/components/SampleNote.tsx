import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useSettings } from '@/hooks/CoreDataProvider';
import type { PlusAppearance } from '@/hooks/useActiveAppearance';
import type { BackgroundPattern } from '@/theme/appearance';
import { SPACING } from '@/theme/layout';
import { FONTS, NOTE_FONT_SIZES, NOTE_LINE_HEIGHTS } from '@/theme/typography';
import { Card } from '@/ui/Card';
import { CheckboxIndicator } from '@/ui/Checkbox';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';

const CELL_SIZE = 24;

function PatternBackground({ pattern }: { pattern: BackgroundPattern }): ReactElement | null {
  const patternId = `${pattern}${useId()}`;
  const { controlBorder } = useTheme().palette;
  if (pattern === 'plain') return null;

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={CELL_SIZE} height={CELL_SIZE} patternUnits="userSpaceOnUse">
          {pattern === 'dots' ? (
            <Circle
              cx={CELL_SIZE / 2}
              cy={CELL_SIZE / 2}
              r={1.1}
              fill={controlBorder}
              opacity={0.45}
            />
          ) : (
            <Path
              d={`M0.5 ${CELL_SIZE}V0.5H${CELL_SIZE}`}
              fill="none"
              stroke={controlBorder}
              opacity={0.2}
            />
          )}
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

/** A few lines in the current theme and text settings. */
export function SampleNote({ appearance }: { appearance: PlusAppearance }): ReactElement {
  const styles = useStyles();
  const { fontId, fontScale } = useTheme();
  const { textSize, lineSpacing } = useSettings();
  const fontSize = NOTE_FONT_SIZES[textSize] * FONTS[fontId].sizeFactor * fontScale;
  const bodyStyle = { fontSize, lineHeight: fontSize * NOTE_LINE_HEIGHTS[lineSpacing] };

  return (
    <Card isPadded={false}>
      <PatternBackground pattern={appearance.backgroundPattern} />
      <View style={styles.content}>
        <Text
          variant="title"
          style={appearance.isHeadingHighlightEnabled && styles.highlightedHeading}
        >
          Key ideas
        </Text>
        <Text style={bodyStyle}>
          <Text weight={700} style={bodyStyle}>
            Elasticity
          </Text>
          {' measures how far demand moves when '}
          <Text style={[bodyStyle, styles.highlight]}>price changes.</Text>
        </Text>
        <View style={styles.task}>
          <View style={[styles.checkbox, { height: bodyStyle.lineHeight }]}>
            <CheckboxIndicator isChecked />
          </View>
          <Text color="secondaryText" style={[bodyStyle, styles.taskLabel]}>
            Read chapter 5
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { gap: SPACING.sm, padding: SPACING.lg },
  highlightedHeading: {
    alignSelf: 'flex-start',
    marginHorizontal: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: palette.tones.accent.tint,
  },
  highlight: { backgroundColor: palette.highlights.yellow },
  task: { flexDirection: 'row', gap: SPACING.sm },
  checkbox: { justifyContent: 'center' },
  taskLabel: { flex: 1 },
}));
