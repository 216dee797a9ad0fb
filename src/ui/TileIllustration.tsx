import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';

import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { SurfaceContext } from './SurfaceContext';
import { useTheme } from './ThemeContext';

export interface TileIllustrationProps {
  icons: readonly [left: IconComponent, center: IconComponent, right: IconComponent];
  /** The tone of the centre tile. */
  tone?: ToneName;
}

export function TileIllustration({
  icons: [leftIcon, centerIcon, rightIcon],
  tone = 'accent',
}: TileIllustrationProps): ReactElement {
  const borderColor = useTheme().palette[use(SurfaceContext)];
  return (
    <View style={styles.illustration}>
      <IconTile
        icon={leftIcon}
        tone={tone === 'green' ? 'orange' : 'green'}
        size={72}
        style={styles.leftTile}
      />
      <IconTile
        icon={centerIcon}
        tone={tone}
        size={104}
        style={[styles.centerTile, { borderColor }]}
      />
      <IconTile
        icon={rightIcon}
        tone={tone === 'purple' ? 'orange' : 'purple'}
        size={72}
        style={styles.rightTile}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'flex-end', alignSelf: 'center' },
  leftTile: { transform: [{ rotate: '-12deg' }] },
  centerTile: { zIndex: 1, marginHorizontal: -14, marginBottom: 4, borderWidth: 4 },
  rightTile: { transform: [{ rotate: '12deg' }] },
});
