import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseStart } from '@/domain/exams/assessment';
import { formatBooking } from '@/domain/exams/describeAssessments';
import { formatExamTime } from '@/domain/exams/exam';
import { getNewModuleName, type ImportCandidate } from '@/domain/exams/importCandidates';
import { getModuleShortName } from '@/domain/modules/module';
import { useModules } from '@/hooks/CoreDataProvider';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { CheckboxIndicator } from '@/ui/Checkbox';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

interface CandidateRowProps {
  candidate: ImportCandidate;
  /** Shows an exam's own title in full, in place of its module's. */
  isEventTitleShown: boolean;
  onToggle: () => void;
  onOpenModulePicker: () => void;
}

export function CandidateRow({
  candidate,
  isEventTitleShown,
  onToggle,
  onOpenModulePicker,
}: CandidateRowProps): ReactElement {
  const { assessment, status, booking, target, isSelected, moduleId } = candidate;
  const now = useNow();
  const formatter = useDateFormatter();
  const { isLargeText } = useWindowLayout();
  const module = useModules().find(({ id }) => id === moduleId);

  const isExam = assessment.kind === 'exam';
  const title =
    isExam && !isEventTitleShown
      ? (module ?? getNewModuleName(assessment)).title
      : assessment.title;
  const bookingText = formatBooking(booking, now, formatter);
  if (status === 'unchanged') {
    return (
      <ListRow
        title={title}
        subtitle={bookingText}
        accessory={<Icon icon={CheckIcon} color="green" />}
      />
    );
  }

  const previousText = target && `Was ${formatBooking(target, now, formatter)}`;
  const unassignedLabel = isExam ? 'New module' : 'No module';
  const moduleLabel = module ? getModuleShortName(module) : unassignedLabel;
  return (
    <View style={[styles.row, !isLargeText && styles.inline]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={[title, bookingText, previousText].filter(Boolean).join(', ')}
        style={[styles.toggle, !isLargeText && styles.fill]}
        onPress={onToggle}
      >
        <CheckboxIndicator isChecked={isSelected} />
        <View style={styles.fill}>
          <Text numberOfLines={isEventTitleShown ? undefined : 2}>{title}</Text>
          <Text variant="caption" color="secondaryText">
            {formatExamTime(parseStart(booking.start), now, formatter)}
          </Text>
          {booking.location !== null && (
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {booking.location}
            </Text>
          )}
          {target && (
            <Text variant="caption" color="orange" numberOfLines={2}>
              {previousText}
            </Text>
          )}
        </View>
      </Touchable>
      {!target && (
        <Touchable
          accessibilityLabel={`Module for ${title}: ${moduleLabel}`}
          style={[styles.moduleButton, !isLargeText && styles.inlineModuleButton]}
          onPress={onOpenModulePicker}
        >
          <Tag label={moduleLabel} tone={module?.color ?? 'slate'} />
          <Icon icon={ChevronDownIcon} color="secondaryText" size={16} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  inline: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  moduleButton: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  inlineModuleButton: { maxWidth: '42%' },
});
