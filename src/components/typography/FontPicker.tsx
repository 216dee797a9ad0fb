import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_IDS, type FontId } from '@/theme/appearance';
import { SPACING } from '@/theme/layout';
import { FONTS } from '@/theme/typography';
import { Grid } from '@/ui/Grid';
import { RadioTile } from '@/ui/RadioTile';
import { useContrastingFill } from '@/ui/SurfaceContext';
import { Text } from '@/ui/Text';
import { useLoadedFont } from '@/ui/useLoadedFont';
import { useWindowLayout } from '@/ui/useWindowLayout';

interface FontPickerProps {
  selectedFontId: FontId;
  onSelect: (fontId: FontId) => void;
}

function FontTile({
  fontId,
  selectedFontId,
  onSelect,
}: FontPickerProps & { fontId: FontId }): ReactElement {
  const backgroundColor = useContrastingFill();
  const loadedFontId = useLoadedFont(fontId);
  const { displayName } = FONTS[fontId];
  const isSelected = fontId === selectedFontId;

  return (
    <RadioTile
      isSelected={isSelected}
      accessibilityLabel={displayName}
      style={[styles.tile, { backgroundColor }]}
      onPress={() => onSelect(fontId)}
    >
      <Text
        variant="section"
        weight={400}
        fontId={loadedFontId}
        color={isSelected ? 'accent' : 'text'}
        style={styles.label}
      >
        {displayName}
      </Text>
    </RadioTile>
  );
}

/** Every font, each named in its own typeface. */
export function FontPicker(props: FontPickerProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  return (
    <View role="radiogroup" aria-label="Font">
      <Grid columnCount={isLargeText ? 1 : 2} gap={SPACING.sm}>
        {FONT_IDS.map((fontId) => (
          <FontTile key={fontId} fontId={fontId} {...props} />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 46, justifyContent: 'center', padding: SPACING.xs },
  label: { textAlign: 'center' },
});
