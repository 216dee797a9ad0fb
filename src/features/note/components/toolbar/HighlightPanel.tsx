import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { capitalizeFirstLetter } from '@/domain/text/formatText';
import { HIGHLIGHT_COLORS, type HighlightColor } from '@/theme/appearance';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { useContrastingFill } from '@/ui/SurfaceContext';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { Touchable } from '@/ui/Touchable';

import { ToolRow } from './ToolRow';
import { usePane, usePaneState } from '../../hooks/PaneContext';

export function HighlightPanel(): ReactElement {
  const { palette } = useTheme();
  const neutralFill = useContrastingFill();
  const { sendCommand, closePanel } = usePane();
  const selectedColor = usePaneState(({ selection }) => selection.highlightColor);

  function selectColor(color: HighlightColor | null): void {
    sendCommand({ type: 'setHighlight', color });
    closePanel();
  }

  return (
    <ToolRow>
      {[...HIGHLIGHT_COLORS, null].map((color) => {
        const label = capitalizeFirstLetter(color ?? 'none');
        const isChecked = color === selectedColor;
        const backgroundColor = color ? palette.highlights[color] : neutralFill;
        const borderColor = isChecked ? palette.text : backgroundColor;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isChecked}
            accessibilityLabel={label}
            style={[styles.swatch, { backgroundColor, borderColor }]}
            onPress={() => selectColor(color)}
          >
            <Text variant="detail" weight={500}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.field,
  },
});
