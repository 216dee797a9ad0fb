import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Module } from '@/domain/modules/module';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { MODULE_CARD_PADDING } from '@/ui/ModuleCard';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';

/** A module's card without its note preview. */
export function CompactModuleCard({
  module,
  caption,
}: {
  module: Module;
  caption: string;
}): ReactElement {
  const { tint } = useTheme().palette.tones[module.color];
  return (
    <View style={[styles.card, { backgroundColor: tint }]}>
      <Text variant="section" numberOfLines={2}>
        {module.title}
      </Text>
      <Text variant="tag" weight={500} color={module.color} numberOfLines={1}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 1,
    paddingVertical: SPACING.sm + 2,
    paddingLeft: MODULE_CARD_PADDING,
    paddingRight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.card,
  },
});
