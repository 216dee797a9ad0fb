import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { capitalizeFirstLetter } from '@/domain/text/formatText';
import { MODULE_COLORS, type ModuleColor } from '@/theme/appearance';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';
import { Icon } from '@/ui/Icon';
import { useTheme } from '@/ui/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const SWATCH_SIZE = 34;

interface ModuleColorPickerProps {
  selectedColor: ModuleColor;
  onSelect: (color: ModuleColor) => void;
}

export function ModuleColorPicker({
  selectedColor,
  onSelect,
}: ModuleColorPickerProps): ReactElement {
  const { tones } = useTheme().palette;
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {MODULE_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === selectedColor}
          accessibilityLabel={capitalizeFirstLetter(color)}
          style={styles.target}
          onPress={() => onSelect(color)}
        >
          <View style={[styles.swatch, { backgroundColor: tones[color].color }]}>
            {color === selectedColor && (
              <Icon icon={CheckIcon} color="onAccent" size={18} strokeWidth={3} />
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { padding: (MIN_TOUCH_SIZE - SWATCH_SIZE) / 2 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
