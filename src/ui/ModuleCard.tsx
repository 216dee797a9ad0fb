import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Module } from '@/domain/modules/module';
import { SPACING } from '@/theme/layout';
import type { TextVariant } from '@/theme/typography';

import { Card } from './Card';
import { Icon } from './Icon';
import { PreviewText } from './PreviewText';
import { Text } from './Text';
import { useTheme } from './ThemeContext';

export const MODULE_CARD_PADDING = 14;

interface ModuleCardProps {
  module: Pick<Module, 'title' | 'color'>;
  /** The line above the title, usually the module's code. */
  overline: string;
  titleVariant?: TextVariant;
  /** The start of the week's note, or null if there is no note. */
  preview: string | null;
  caption: string;
  style?: StyleProp<ViewStyle>;
}

export function ModuleCard({
  module,
  overline,
  titleVariant = 'headline',
  preview,
  caption,
  style,
}: ModuleCardProps): ReactElement {
  const { tint } = useTheme().palette.tones[module.color];
  return (
    <Card isPadded={false} style={style}>
      <View style={[styles.header, { backgroundColor: tint }]}>
        <Text variant="tag" color={module.color} numberOfLines={1} style={styles.code}>
          {overline}
        </Text>
        <Text variant={titleVariant} numberOfLines={2}>
          {module.title}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.preview}>
          {preview === null ? (
            <View style={styles.prompt}>
              <Icon icon={PencilLineIcon} color={module.color} size={17} />
              <Text variant="detail" weight={600} color={module.color} style={styles.promptLabel}>
                Start this note
              </Text>
            </View>
          ) : (
            <PreviewText text={preview} variant="detail" lineCount={2} />
          )}
        </View>
        <Text
          variant="tag"
          weight={400}
          color="secondaryText"
          numberOfLines={1}
          style={styles.caption}
        >
          {caption}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: MODULE_CARD_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: 10,
  },
  code: { marginRight: SPACING.xl },
  body: {
    gap: SPACING.xs,
    paddingHorizontal: MODULE_CARD_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  preview: { minHeight: 40 },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  promptLabel: { flexShrink: 1 },
  caption: { minHeight: 16 },
});
