import CornerDownRightIcon from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatMinutes, type Substep } from '@/domain/plans/plan';
import type { ToneName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { Checkbox, CHECKBOX_LABEL_PADDING } from '@/ui/Checkbox';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const NO_BREAK_SPACE = '\u00a0';

interface SubstepRowProps {
  substep: Substep;
  isFirst: boolean;
  tone?: ToneName;
  /** Unlimited by default. */
  lineCount?: number;
  /** Set where the next substep replaces this one once it is completed. */
  isGuarded?: boolean;
  /** Omitted in a proposal, where nothing can be ticked yet. */
  onToggle?: () => void;
}

export function SubstepRow({
  substep,
  isFirst,
  tone,
  lineCount,
  isGuarded,
  onToggle,
}: SubstepRowProps): ReactElement {
  const styles = useStyles();
  const { title, estimatedMinutes, isCompleted } = substep;

  return (
    <View style={[styles.row, isFirst && styles.highlighted]}>
      {onToggle ? (
        <Checkbox
          accessibilityLabel={title}
          tone={tone}
          isChecked={isCompleted}
          isGuarded={isGuarded}
          onChange={onToggle}
        />
      ) : (
        <View style={styles.icon}>
          <Icon icon={CornerDownRightIcon} color={isFirst ? 'accent' : 'secondaryText'} size={18} />
        </View>
      )}
      <Text
        variant="detail"
        color={isCompleted ? 'secondaryText' : 'text'}
        numberOfLines={lineCount}
        style={styles.title}
      >
        {isFirst && (
          <Text variant="detail" weight={600} color="accent">
            {'First move: '}
          </Text>
        )}
        {title}
        <Text variant="caption" color="secondaryText">
          {` · ${formatMinutes(estimatedMinutes)}`.replaceAll(' ', NO_BREAK_SPACE)}
        </Text>
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  highlighted: { borderRadius: RADIUS.field, backgroundColor: palette.tones.accent.tint },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  title: { flex: 1, paddingVertical: CHECKBOX_LABEL_PADDING },
}));
