import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getInkPaint, type SizedTool, TOOL_WIDTHS, type ToolWidth } from '@/domain/drawing/ink';
import { capitalizeFirstLetter } from '@/domain/text/formatText';
import type { ColorScheme } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';

import { FloatingPanel } from './FloatingPanel';
import { InkColorPicker } from './InkColorPicker';
import { RoundOption } from './RoundOption';
import { isInkTool, useToolStore } from '../../hooks/toolStore';

const SAMPLE_DIAMETERS: Record<ToolWidth, number> = { thin: 6, medium: 12, thick: 20 };

export function ToolOptions({
  tool,
  inkScheme,
}: {
  tool: SizedTool;
  inkScheme: ColorScheme;
}): ReactElement {
  const { palette, colorScheme } = useTheme();
  const store = useToolStore();
  const { colors, widths, hasDetectedStylus, isFingerDrawingEnabled } = useStore(store);
  const sampleColor = isInkTool(tool)
    ? getInkPaint({ tool, color: colors[tool] }, colorScheme).color
    : palette.controlBorder;

  return (
    <FloatingPanel style={styles.panel}>
      {isInkTool(tool) && (
        <InkColorPicker
          tool={tool}
          inkScheme={inkScheme}
          selectedColor={colors[tool]}
          onSelect={(color) => store.setState({ colors: { ...colors, [tool]: color } })}
        />
      )}
      <View role="radiogroup" aria-label="Width" style={styles.widthRow}>
        <Text style={styles.widthLabel}>Width</Text>
        {TOOL_WIDTHS.map((width) => (
          <RoundOption
            key={width}
            label={capitalizeFirstLetter(width)}
            isChecked={width === widths[tool]}
            onPress={() => store.setState({ widths: { ...widths, [tool]: width } })}
          >
            <View
              style={[
                styles.sample,
                { width: SAMPLE_DIAMETERS[width], backgroundColor: sampleColor },
              ]}
            />
          </RoundOption>
        ))}
      </View>
      {hasDetectedStylus && (
        <View style={styles.switchRow}>
          <SwitchRow
            title="Draw with finger"
            isOn={isFingerDrawingEnabled}
            onChange={(isOn) => store.setState({ isFingerDrawingEnabled: isOn })}
          />
        </View>
      )}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { width: 282, gap: SPACING.xs, paddingVertical: SPACING.sm },
  widthRow: { flexDirection: 'row', alignItems: 'center' },
  widthLabel: { flex: 1, marginLeft: SPACING.sm },
  switchRow: { marginHorizontal: -SPACING.sm },
  sample: { aspectRatio: 1, borderRadius: RADIUS.full },
});
