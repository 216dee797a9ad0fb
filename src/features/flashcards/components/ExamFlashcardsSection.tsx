import type { ReactElement } from 'react';

import type { Exam } from '@/domain/exams/exam';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { examProgressQuery } from '@/use-cases/flashcards/progressQueries';

import { KnownProgress } from './KnownProgress';
import { StartReviewButton } from './StartReviewButton';

/** How much of the material of an exam to come is known. Nothing if it has no flashcards. */
export function ExamFlashcardsSection({ exam }: { exam: Exam }): ReactElement | null {
  const progress = useDatabaseQuery(examProgressQuery, exam.id);
  if (!progress?.totalCount) return null;
  return (
    <Section title="Flashcards">
      <Card>
        <KnownProgress progress={progress} tone={exam.module.color} />
        <StartReviewButton scope={progress.range} variant="tinted" />
      </Card>
    </Section>
  );
}
