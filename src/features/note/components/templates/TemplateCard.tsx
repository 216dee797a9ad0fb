import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NoteTemplate } from '@/domain/templates/template';
import { joinDetails } from '@/domain/text/formatText';
import type { ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { GuardedTouchable } from '@/ui/GuardedTouchable';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';

/** The page is an illustration, so its text does not follow the system text size. */
const PAGE_METRICS = {
  small: { height: 88, padding: 8, fontSize: 8, ruleHeight: 2, sectionCount: 3 },
  large: { height: 176, padding: 14, fontSize: 12, ruleHeight: 3, sectionCount: 4 },
};

interface TemplateCardProps {
  template: NoteTemplate;
  tone: ToneName;
  size: keyof typeof PAGE_METRICS;
  isLocked?: boolean;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A miniature of the template's page, above its name. */
export function TemplateCard({
  template,
  tone,
  size,
  isLocked = false,
  accessibilityLabel = joinDetails([template.name, isLocked && 'Plus']),
  onPress,
}: TemplateCardProps): ReactElement {
  const styles = useStyles();
  const { palette } = useTheme();
  const { height, padding, fontSize, ruleHeight, sectionCount } = PAGE_METRICS[size];
  const ruleStyle = {
    height: ruleHeight,
    borderRadius: ruleHeight,
    backgroundColor: palette.border,
  };

  return (
    <GuardedTouchable accessibilityLabel={accessibilityLabel} style={styles.card} onPress={onPress}>
      <View aria-hidden style={[styles.page, { height, padding, gap: padding / 2 }]}>
        {template.sections.slice(0, sectionCount).map(([heading]) => (
          <View key={heading} style={{ gap: ruleHeight }}>
            <Text
              weight={700}
              color={tone}
              numberOfLines={1}
              style={{ fontSize, lineHeight: 1.5 * fontSize }}
            >
              {heading}
            </Text>
            <View style={ruleStyle} />
            <View style={[ruleStyle, styles.shortRule]} />
          </View>
        ))}
      </View>
      <View style={styles.caption}>
        {isLocked && <Icon icon={LockIcon} color="secondaryText" size={14} />}
        <Text variant={size === 'small' ? 'tag' : 'detail'} weight={500} style={styles.name}>
          {template.name}
        </Text>
      </View>
    </GuardedTouchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: SPACING.xs },
  page: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.field,
    backgroundColor: palette.surface,
  },
  shortRule: { width: '62%' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  name: { flexShrink: 1, textAlign: 'center' },
}));
