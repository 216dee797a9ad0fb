import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/layout';
import { Grid } from '@/ui/Grid';
import type { IconComponent } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

export interface Tile {
  label: string;
  accessibilityLabel?: string;
  icon: IconComponent;
  tone: ToneName;
  /** Set only when the tiles are alternatives. */
  isChecked?: boolean;
  onPress: () => void;
}

const MAX_COLUMN_COUNT = 5;

/** Avoids a last row with one tile. */
function getColumnCount(tileCount: number): number {
  return tileCount % MAX_COLUMN_COUNT === 1 ? MAX_COLUMN_COUNT - 1 : MAX_COLUMN_COUNT;
}

interface TileGridProps {
  tiles: readonly Tile[];
  /** Called before the tile's own `onPress`. */
  onTilePress: () => void;
}

export function TileGrid({ tiles, onTilePress }: TileGridProps): ReactElement {
  const { palette } = useTheme();
  const { isLargeText } = useWindowLayout();
  return (
    <View style={styles.container}>
      <Grid columnCount={isLargeText ? 3 : getColumnCount(tiles.length)} gap={0}>
        {tiles.map(({ label, accessibilityLabel = label, icon, tone, isChecked, onPress }) => (
          <Touchable
            key={label}
            role={isChecked === undefined ? 'button' : 'radio'}
            aria-checked={isChecked}
            accessibilityLabel={accessibilityLabel}
            style={styles.tile}
            onPress={() => {
              onTilePress();
              onPress();
            }}
          >
            <IconTile
              icon={icon}
              tone={tone}
              size={44}
              style={isChecked && { borderWidth: 2, borderColor: palette.tones[tone].color }}
            />
            <Text
              variant="tag"
              weight={isChecked ? 600 : 500}
              color={isChecked ? tone : 'text'}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xs,
  },
  tile: { alignItems: 'center', gap: SPACING.xs, paddingVertical: 6 },
  label: { textAlign: 'center' },
});
