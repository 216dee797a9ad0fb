import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Grid } from '@/ui/Grid';
import { Icon, type IconComponent } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

export interface Tile {
  label: string;
  accessibilityLabel?: string;
  icon: IconComponent;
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
  const styles = useStyles();
  const { isLargeText } = useWindowLayout();
  return (
    <View style={styles.container}>
      <Grid columnCount={isLargeText ? 3 : getColumnCount(tiles.length)} gap={0}>
        {tiles.map(({ label, accessibilityLabel = label, icon, isChecked, onPress }) => (
          <Touchable
            key={label}
            role={isChecked === undefined ? 'button' : 'radio'}
            aria-checked={isChecked}
            accessibilityLabel={accessibilityLabel}
            style={[styles.tile, isChecked && styles.checkedTile]}
            onPress={() => {
              onTilePress();
              onPress();
            }}
          >
            <Icon icon={icon} color={isChecked ? 'accent' : 'text'} strokeWidth={1.8} />
            <Text
              variant="tag"
              weight={isChecked ? 600 : 500}
              color={isChecked ? 'accent' : 'secondaryText'}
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

const useStyles = createThemedStyles((palette) => ({
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xs,
  },
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  checkedTile: { backgroundColor: palette.tones.accent.tint },
  label: { textAlign: 'center' },
}));
