import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import TargetIcon from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDaysToExam, type Exam } from '@/domain/exams/exam';
import { getRevisionMethod, PHASE_LABELS } from '@/domain/revision/revisionMethod';
import {
  type ExamTopics,
  findNextRevisionDay,
  isEveryTopicSolid,
  isRevisionOpen,
  type RevisionSuggestion,
  suggestRevision,
} from '@/domain/revision/revisionQueue';
import { formatForgottenCount, formatTopicTitle } from '@/domain/revision/topic';
import { formatCount, joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { useCurrentWeek } from '@/hooks/CoreDataProvider';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/ProgressBar';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';

import { useExamTopics } from '../hooks/useExamTopics';
import { useStartRevision } from '../hooks/useRevisionSession';

function RevisionProgress({ exam, topics }: ExamTopics): ReactElement {
  const revisedCount = topics.filter(({ rating }) => rating).length;
  return (
    <View style={styles.progress}>
      <ProgressBar
        accessibilityLabel="Topics revised"
        fraction={revisedCount / topics.length}
        tone={exam.module.color}
        style={styles.bar}
      />
      <Text variant="caption" color="secondaryText">
        {revisedCount} of {formatCount(topics.length, 'topic')}
      </Text>
    </View>
  );
}

function SuggestedTopic({
  suggestion,
  queuedExams,
}: {
  suggestion: RevisionSuggestion;
  queuedExams: readonly Exam[];
}): ReactElement {
  const { exam, topic, topics } = suggestion;
  const currentWeek = useCurrentWeek();
  const startRevision = useStartRevision();
  const method = getRevisionMethod(exam.format, countDaysToExam(exam, useNow()));
  const isOtherModule = exam.id !== queuedExams[0]?.id || topic.module.id !== exam.module.id;

  return (
    <View style={styles.panel}>
      <View style={styles.labels}>
        <Text
          variant="caption"
          weight={600}
          color={isOtherModule ? topic.module.color : 'secondaryText'}
        >
          {joinDetails([
            isOtherModule ? `Switch to ${topic.module.title}` : 'Revise next',
            method.phase === 'timed' && PHASE_LABELS.timed,
            preventDetailBreaks(`${method.durationMinutes} min`),
            formatForgottenCount(topic),
          ])}
        </Text>
        <Text variant="headline" numberOfLines={3}>
          {formatTopicTitle(topic, currentWeek)}
        </Text>
        <Text variant="section" weight={400} color="secondaryText">
          {method.instruction}
        </Text>
      </View>
      <RevisionProgress exam={exam} topics={topics} />
      <Button label="Start revising" onPress={() => startRevision({ exam, topic, queuedExams })} />
    </View>
  );
}

function FinishedState({
  exam,
  examTopics,
}: {
  exam: Exam;
  examTopics: ExamTopics[];
}): ReactElement {
  const { formatDate } = useDateFormatter();
  const nextDay = findNextRevisionDay(examTopics);
  return (
    <View style={styles.panel}>
      <ListRow
        icon={CircleCheckIcon}
        tone="green"
        title={
          isEveryTopicSolid(examTopics) ? 'Every topic is solid' : 'That’s everything for today'
        }
        subtitle={
          nextDay
            ? `The next topic comes back on ${preventDetailBreaks(formatDate(nextDay))}.`
            : 'Good luck in the exam.'
        }
        style={styles.message}
      />
      <RevisionProgress exam={exam} topics={examTopics.flatMap(({ topics }) => topics)} />
    </View>
  );
}

function NoNotesState({ exam }: { exam: Exam }): ReactElement {
  const currentWeek = useCurrentWeek();
  const { openNote } = useNoteNavigation();
  return (
    <View style={styles.panel}>
      <ListRow
        icon={NotebookPenIcon}
        tone={exam.module.color}
        title="No notes to revise yet"
        subtitle="Each heading you write in the weeks this exam covers becomes a topic."
        style={styles.message}
      />
      {currentWeek && (
        <Button
          variant="tinted"
          label="Write this week’s note"
          onPress={() =>
            openNote({ moduleId: exam.module.id, weekId: currentWeek.id }, { shouldFocus: true })
          }
        />
      )}
    </View>
  );
}

function UnlockedNextRevision({ exams }: { exams: readonly Exam[] }): ReactElement | null {
  const examTopics = useExamTopics(exams) ?? [];
  const now = useNow();
  const suggestion = suggestRevision(examTopics, now);
  const [firstEntry] = examTopics;
  if (!firstEntry) return null;

  if (suggestion) return <SuggestedTopic suggestion={suggestion} queuedExams={exams} />;
  if (!isRevisionOpen(firstEntry.exam, now)) return null;
  if (firstEntry.topics.length === 0) return <NoNotesState exam={firstEntry.exam} />;
  return <FinishedState exam={firstEntry.exam} examTopics={examTopics} />;
}

/** The lower part of the card of `exams[0]`: what to revise next across `exams`, and how. */
export function NextRevision({ exams }: { exams: readonly Exam[] }): ReactElement {
  const { isPlus, requirePlus } = useEntitlement();
  if (isPlus) return <UnlockedNextRevision exams={exams} />;
  return (
    <ListRow
      icon={TargetIcon}
      title="See what to revise next"
      subtitle="Topics from your notes, and a method for this kind of exam"
      accessibilityLabel="See what to revise next, with Plus"
      accessory={<Tag label="Plus" />}
      style={styles.lockedRow}
      onPress={requirePlus}
    />
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, gap: SPACING.md },
  labels: { gap: 2 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
  message: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  lockedRow: { paddingVertical: SPACING.lg },
});
