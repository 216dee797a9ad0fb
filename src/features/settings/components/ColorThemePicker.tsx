import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR_THEME_IDS, type ColorThemeId } from '@/theme/appearance';
import { COLOR_THEMES } from '@/theme/colorThemes';
import { RADIUS, SPACING } from '@/theme/layout';
import { Card } from '@/ui/Card';
import { Grid } from '@/ui/Grid';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

interface ColorThemePickerProps {
  selectedThemeId: ColorThemeId;
  onSelect: (themeId: ColorThemeId) => void;
}

function ThemeSwatch({
  themeId,
  selectedThemeId,
  onSelect,
}: ColorThemePickerProps & { themeId: ColorThemeId }): ReactElement {
  const { displayName, palettes } = COLOR_THEMES[themeId];
  const { color, tint } = palettes[useTheme().colorScheme].tones.accent;
  const isSelected = themeId === selectedThemeId;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={displayName}
      style={styles.option}
      onPress={() => onSelect(themeId)}
    >
      <View style={[styles.swatch, { backgroundColor: color, borderColor: tint }]}>
        {isSelected && <Icon icon={CheckIcon} color="onAccent" size={20} strokeWidth={3} />}
      </View>
      <Text variant="caption" weight={isSelected ? 600 : 400}>
        {displayName}
      </Text>
    </Touchable>
  );
}

export function ColorThemePicker(props: ColorThemePickerProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  return (
    <Card>
      <Grid columnCount={isLargeText ? 2 : 4} gap={SPACING.sm}>
        {COLOR_THEME_IDS.map((themeId) => (
          <ThemeSwatch key={themeId} themeId={themeId} {...props} />
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: 2 },
  swatch: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderRadius: RADIUS.full,
  },
});
