import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NoteTemplate } from '@/domain/templates/template';
import { joinDetails } from '@/domain/text/formatText';
import type { ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { Touchable } from '@/ui/Touchable';

const MAX_LINE_COUNT = 4;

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
  const { sections } = template;
  const visibleSections =
    sections.length > MAX_LINE_COUNT ? sections.slice(0, MAX_LINE_COUNT - 1) : sections;
  const omittedCount = sections.length - visibleSections.length;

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
        {isLocked && <Icon icon={LockIcon} color={tone} size={14} />}
      </View>
      <View style={styles.headings}>
        {visibleSections.map(([heading]) => (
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
    backgroundColor: palette.surface,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  name: { flex: 1 },
  headings: { gap: 2, marginHorizontal: SPACING.md, marginVertical: 10 },
}));
