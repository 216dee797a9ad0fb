import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseStart } from '@/domain/exams/assessment';
import { formatBooking } from '@/domain/exams/describeAssessments';
import type { ImportCandidate } from '@/domain/exams/importCandidates';
import { preventDetailBreaks } from '@/domain/text/formatText';
import { RADIUS, SPACING } from '@/theme/layout';
import { ChipGroup } from '@/ui/ChipGroup';
import { createThemedStyles } from '@/ui/createThemedStyles';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';

const ANSWER_OPTIONS = [
  { value: 'yes', isReplacement: true, label: 'Yes, move it' },
  { value: 'no', isReplacement: false, label: 'No, keep both' },
];

interface ReplacementQuestionProps {
  candidate: ImportCandidate;
  onAnswer: (isReplacement: boolean) => void;
}

/** Renders nothing unless `candidate` is selected and may be an existing exam or to-do. */
export function ReplacementQuestion({
  candidate,
  onAnswer,
}: ReplacementQuestionProps): ReactElement | null {
  const styles = useStyles();
  const now = useNow();
  const formatter = useDateFormatter();
  const { assessment, possibleTarget, isSelected, isReplacement } = candidate;
  if (!possibleTarget || !isSelected) return null;

  const dayText = preventDetailBreaks(
    formatter.formatDayMonth(parseStart(possibleTarget.start).startsAt),
  );
  const answer = ANSWER_OPTIONS.find((option) => option.isReplacement === isReplacement);
  const question = `Does this replace ${possibleTarget.title} on ${dayText}?`;
  return (
    <View style={styles.panel}>
      <Text variant="section">{question}</Text>
      <Text variant="caption" color="secondaryText">
        {`You have ${formatBooking(possibleTarget, now, formatter)}\nThis one is ${formatBooking({ ...assessment, location: null }, now, formatter)}`}
      </Text>
      <ChipGroup
        accessibilityLabel={question}
        options={ANSWER_OPTIONS}
        selectedValue={answer?.value ?? null}
        onSelect={(value) => onAnswer(value === 'yes')}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    gap: SPACING.xs,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: palette.background,
  },
}));
