import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NoteTemplate } from '@/domain/templates/template';
import { joinDetails } from '@/domain/text/formatText';
import type { ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const PREVIEW_HEADING_COUNT = 3;

interface TemplateCardProps {
  template: NoteTemplate;
  tone: ToneName;
  isLocked: boolean;
  onPress: () => void;
}

export function TemplateCard({
  template,
  tone,
  isLocked,
  onPress,
}: TemplateCardProps): ReactElement {
  const styles = useStyles();
  const { tint } = useTheme().palette.tones[tone];
  const omittedCount = template.sections.length - PREVIEW_HEADING_COUNT;

  return (
    <Touchable
      accessibilityLabel={joinDetails([template.name, isLocked && 'Plus'])}
      style={styles.card}
      onPress={onPress}
    >
      <View style={[styles.header, { backgroundColor: tint }]}>
        <Text variant="section" style={styles.name}>
          {template.name}
        </Text>
        {isLocked && (
          <Text variant="tag" color={tone}>
            Plus
          </Text>
        )}
      </View>
      <View style={styles.headings}>
        {template.sections.slice(0, PREVIEW_HEADING_COUNT).map(([heading]) => (
          <Text key={heading} variant="caption" numberOfLines={2}>
            {heading}
          </Text>
        ))}
        {omittedCount > 0 && (
          <Text variant="caption" color="secondaryText">
            and {omittedCount} more
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  name: { flex: 1 },
  headings: { gap: 2, marginHorizontal: SPACING.md, marginVertical: 10 },
}));
