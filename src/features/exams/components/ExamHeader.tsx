import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  countDaysToExam,
  type Exam,
  formatExamTime,
  getFormatCaption,
  getExamEndLabel,
  formatExamListTitle,
} from '@/domain/exams/exam';
import { getDistinctCode } from '@/domain/modules/module';
import { joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { SPACING } from '@/theme/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

function Countdown({ exam }: { exam: Exam }): ReactElement {
  const now = useNow();
  const { isLargeText } = useWindowLayout();
  const { color } = exam.module;
  const dayCount = countDaysToExam(exam, now);
  const endLabel = getExamEndLabel(exam, now);
  if (endLabel)
    return (
      <Text variant="section" color={color}>
        {endLabel}
      </Text>
    );
  return (
    <View style={isLargeText ? styles.inlineCountdown : styles.countdown}>
      <Text variant="largeTitle" color={color} style={styles.dayCount}>
        {dayCount}
      </Text>
      <Text variant="section" color={color}>
        {dayCount === 1 ? 'day' : 'days'}
      </Text>
    </View>
  );
}

function TodayDetails({ exam }: { exam: Exam }): ReactElement {
  const { formatTime } = useDateFormatter();
  return (
    <>
      <Text variant="largeTitle" color={exam.module.color}>
        {exam.isAllDay ? 'Today' : `Today, ${formatTime(exam.startsAt)}`}
      </Text>
      {exam.location !== null && <Text variant="title">{exam.location}</Text>}
      <Text role="heading" variant="detail" color="secondaryText">
        {joinDetails([
          formatExamListTitle(exam),
          getDistinctCode(exam.module),
          getFormatCaption(exam.format),
        ])}
      </Text>
    </>
  );
}

/** The tinted top of an exam's card. `isSummary` shortens a long title or list of rooms. */
export function ExamHeader({
  exam,
  isSummary = false,
}: {
  exam: Exam;
  isSummary?: boolean;
}): ReactElement {
  const { color } = exam.module;
  const { tint } = useTheme().palette.tones[color];
  const { isLargeText } = useWindowLayout();
  const now = useNow();
  const timeText = formatExamTime(exam, now, useDateFormatter());
  const maxLineCount = isSummary ? 2 : undefined;

  if (countDaysToExam(exam, now) === 0 && !getExamEndLabel(exam, now)) {
    return (
      <View style={[styles.header, styles.labels, { backgroundColor: tint }]}>
        <TodayDetails exam={exam} />
      </View>
    );
  }
  return (
    <View style={[styles.header, !isLargeText && styles.inline, { backgroundColor: tint }]}>
      <View style={[styles.labels, !isLargeText && styles.inlineLabels]}>
        <Text variant="caption" weight={600} color={color}>
          {joinDetails([getDistinctCode(exam.module), getFormatCaption(exam.format) ?? 'Exam'])}
        </Text>
        <Text role="heading" variant="title" numberOfLines={maxLineCount}>
          {formatExamListTitle(exam)}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={maxLineCount}>
          {preventDetailBreaks(joinDetails([timeText, exam.location]))}
        </Text>
      </View>
      <Countdown exam={exam} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, columnGap: SPACING.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  labels: { gap: 1 },
  inlineLabels: { flex: 1 },
  countdown: { alignItems: 'center' },
  inlineCountdown: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  dayCount: { fontSize: 44, lineHeight: 48 },
});
