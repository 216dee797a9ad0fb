import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

import { Text } from './Text';
import { useTheme } from './ThemeContext';

interface TagProps {
  label: string;
  tone?: ToneName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'accent', style }: TagProps): ReactElement {
  const { tint } = useTheme().palette.tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }, style]}>
      <Text variant="tag" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
});
