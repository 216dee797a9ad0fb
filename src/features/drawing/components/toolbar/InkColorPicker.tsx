import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInkPaint, INK_COLORS, type InkColor, type InkTool } from '@/domain/drawing/ink';
import { capitalizeFirstLetter } from '@/domain/text/formatText';
import type { ColorScheme } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { useTheme } from '@/ui/ThemeContext';
import { Touchable, type TouchableProps } from '@/ui/Touchable';

interface InkSwatchProps extends TouchableProps {
  tool: InkTool;
  color: InkColor;
  /** The color scheme of the surface, which can differ from the app's. */
  inkScheme: ColorScheme;
  hasRing: boolean;
}

export function InkSwatch({
  tool,
  color,
  inkScheme,
  hasRing,
  ...touchableProps
}: InkSwatchProps): ReactElement {
  const backgroundColor = getInkPaint({ tool, color }, inkScheme).color;
  const borderColor = getInkPaint({ tool, color }, useTheme().colorScheme).color;
  return (
    <Touchable style={styles.swatch} {...touchableProps}>
      <View style={[styles.ring, { borderColor: hasRing ? borderColor : 'transparent' }]}>
        <View style={[styles.fill, { backgroundColor, borderColor }]} />
      </View>
    </Touchable>
  );
}

interface InkColorPickerProps {
  tool: InkTool;
  inkScheme: ColorScheme;
  selectedColor?: InkColor;
  onSelect: (color: InkColor) => void;
}

export function InkColorPicker({
  tool,
  inkScheme,
  selectedColor,
  onSelect,
}: InkColorPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {INK_COLORS.map((color) => (
        <InkSwatch
          key={color}
          role="radio"
          aria-checked={color === selectedColor}
          accessibilityLabel={capitalizeFirstLetter(color)}
          tool={tool}
          color={color}
          inkScheme={inkScheme}
          hasRing={color === selectedColor}
          onPress={() => onSelect(color)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SPACING.xs },
  ring: { flex: 1, padding: 2, borderWidth: 2, borderRadius: RADIUS.full },
  fill: { flex: 1, borderWidth: 2, borderRadius: RADIUS.full },
});
