import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FONT_IDS, type FontId } from '@/domain/appearance/appearance';
import { RADIUS, SPACING } from '@/theme/layout';
import { FONTS } from '@/theme/typography';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { useContrastingFill } from '@/ui/SurfaceContext';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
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
  const styles = useStyles();
  const backgroundColor = useContrastingFill();
  const loadedFontId = useLoadedFont(fontId);
  const { isLargeText } = useWindowLayout();
  const { displayName } = FONTS[fontId];
  const isSelected = fontId === selectedFontId;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={displayName}
      style={[
        styles.tile,
        { backgroundColor },
        isLargeText && styles.wideTile,
        isSelected && styles.selectedTile,
      ]}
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
    </Touchable>
  );
}

/** Every font, each named in its own typeface. */
export function FontPicker(props: FontPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Font" style={useStyles().grid}>
      {FONT_IDS.map((fontId) => (
        <FontTile key={fontId} fontId={fontId} {...props} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 46,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.field,
  },
  wideTile: { flexBasis: '100%' },
  selectedTile: {
    backgroundColor: palette.tones.accent.tint,
    borderColor: palette.tones.accent.color,
  },
  label: { textAlign: 'center' },
}));
