import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ToneName } from '@/theme/colors';

import { Icon, type IconComponent } from './Icon';
import { useTheme } from './ThemeContext';

interface IconTileProps {
  icon: IconComponent;
  tone?: ToneName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({ icon, tone = 'accent', size = 36, style }: IconTileProps): ReactElement {
  const { tint } = useTheme().palette.tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.29, backgroundColor: tint },
        style,
      ]}
    >
      <Icon icon={icon} color={tone} size={Math.round(6 + size * 0.38)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
