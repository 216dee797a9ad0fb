import CalendarRangeIcon from 'lucide-react-native/icons/calendar-range';
import { type ReactElement, useState } from 'react';

import { examCoverageQuery } from '@/database/examCoverage';
import type { Exam } from '@/domain/exams/exam';
import { getModuleShortName } from '@/domain/modules/module';
import { formatCoveredWeeks } from '@/domain/revision/coverage';
import { joinDetails } from '@/domain/text/formatText';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { CoverageSheet } from './CoverageSheet';
import { TopicRow } from './TopicRow';
import { useExamTopics } from '../hooks/useExamTopics';

const TOPIC_PAGE_SIZE = 40;

/** What the exam covers and every topic in it. It requires Plus. */
export function RevisionTopicsSection({ exam }: { exam: Exam }): ReactElement | null {
  const weeks = useWeeks();
  const modules = useModules();
  const topics = useExamTopics([exam])?.[0]?.topics;
  const coverage = useDatabaseQuery(examCoverageQuery, exam.id);
  const [isEditing, setIsEditing] = useState(false);
  const [visibleCount, setVisibleCount] = useState(TOPIC_PAGE_SIZE);
  if (!topics || !coverage) return null;

  const moduleNames = modules
    .filter(({ id }) => id === exam.module.id || coverage.extraModuleIds.includes(id))
    .map(getModuleShortName);

  return (
    <Section title="Topics">
      <ListGroup>
        <ListRow
          icon={CalendarRangeIcon}
          title="What this exam covers"
          subtitle={joinDetails([moduleNames.join(', '), formatCoveredWeeks(weeks, coverage)])}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {topics.length > 0 && (
        <ListGroup>
          {topics.slice(0, visibleCount).map((topic) => (
            <TopicRow key={`${topic.noteId}:${topic.headingKey}`} exam={exam} topic={topic} />
          ))}
          {topics.length > visibleCount && (
            <ListRow
              title="Show more topics"
              titleColor="accent"
              hasChevron={false}
              onPress={() => setVisibleCount(visibleCount + TOPIC_PAGE_SIZE)}
            />
          )}
        </ListGroup>
      )}
      {isEditing && (
        <CoverageSheet exam={exam} savedCoverage={coverage} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
