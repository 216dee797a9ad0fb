import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseStart } from '@/domain/exams/assessment';
import { formatBooking } from '@/domain/exams/describeAssessments';
import { formatExamTime } from '@/domain/exams/exam';
import type { ImportCandidate, ImportChoice } from '@/domain/exams/importCandidates';
import type { ToneName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { CheckboxIndicator } from '@/ui/Checkbox';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { ReplacementQuestion } from './ReplacementQuestion';

interface CandidateRowProps {
  candidate: ImportCandidate;
  title: string;
  /** Shows the event's own title too, where `title` does not distinguish two rows. */
  isEventTitleShown?: boolean;
  /** Defaults to the room. */
  detail?: string | null;
  tone?: ToneName;
  /** The tag at the end of the row, which opens a picker. */
  picker: { name: string; value: string; tone: ToneName; onOpen: () => void };
  onEdit: (changes: Partial<ImportChoice>) => void;
}

export function CandidateRow({
  candidate,
  title,
  isEventTitleShown = false,
  detail = candidate.booking.location,
  tone,
  picker,
  onEdit,
}: CandidateRowProps): ReactElement {
  const { status, booking, target, isSelected } = candidate;
  const now = useNow();
  const formatter = useDateFormatter();
  const { isLargeText } = useWindowLayout();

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
  return (
    <>
      <View style={[styles.row, !isLargeText && styles.inline]}>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          accessibilityLabel={[title, bookingText, previousText].filter(Boolean).join(', ')}
          style={[styles.toggle, !isLargeText && styles.fill]}
          onPress={() => onEdit({ isSelected: !isSelected })}
        >
          <CheckboxIndicator isChecked={isSelected} tone={tone} />
          <View style={styles.fill}>
            <Text numberOfLines={3}>{title}</Text>
            {isEventTitleShown && (
              <Text variant="caption" color="secondaryText" numberOfLines={2}>
                {candidate.assessment.title}
              </Text>
            )}
            <Text variant="caption" color="secondaryText">
              {formatExamTime(parseStart(booking.start), now, formatter)}
            </Text>
            {detail !== null && (
              <Text variant="caption" color="secondaryText" numberOfLines={1}>
                {detail}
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
            accessibilityLabel={`${picker.name} for ${title}: ${picker.value}`}
            style={[styles.moduleButton, !isLargeText && styles.inlineModuleButton]}
            onPress={picker.onOpen}
          >
            <Tag label={picker.value} tone={picker.tone} />
            <Icon icon={ChevronDownIcon} color="secondaryText" size={16} />
          </Touchable>
        )}
      </View>
      <ReplacementQuestion
        candidate={candidate}
        onAnswer={(isReplacement) => onEdit({ isReplacement })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  inline: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  toggle: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingVertical: 10 },
  moduleButton: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  inlineModuleButton: { alignSelf: 'flex-start', maxWidth: '42%' },
});
