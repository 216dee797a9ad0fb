import { groupByKey } from '@/domain/collections';
import { getSubjectKey, isResit } from '@/domain/exams/assessment';
import type { ImportCandidate } from '@/domain/exams/importCandidates';

const SECTION_TITLES = [
  'Moved',
  'New exams',
  'Not in your modules yet',
  'Resits',
  'Deadlines, added as to-dos',
  'Deleted or left out before',
  'Already added',
] as const;

export interface ReviewEntry {
  candidate: ImportCandidate;
  /** Set on the first entry of a section. */
  sectionTitle: string | null;
  isLastInSection: boolean;
  /** Whether the module has several exams, which only their own titles distinguish. */
  isOneOfSeveral: boolean;
}

function getSectionTitle({
  status,
  assessment,
  moduleId,
}: ImportCandidate): (typeof SECTION_TITLES)[number] {
  if (status === 'moved') return 'Moved';
  if (status === 'unchanged') return 'Already added';
  if (status === 'dismissed') return 'Deleted or left out before';
  if (assessment.kind === 'deadline') return 'Deadlines, added as to-dos';
  if (isResit(assessment)) return 'Resits';
  return moduleId === null ? 'Not in your modules yet' : 'New exams';
}

/** Groups `candidates` into sections, flattened for a virtualized list. */
export function listReviewEntries(candidates: readonly ImportCandidate[]): ReviewEntry[] {
  const sections = groupByKey(candidates, getSectionTitle);
  const exams = candidates
    .map(({ assessment }) => assessment)
    .filter(({ kind }) => kind === 'exam');
  const siblingExams = new Set(
    [...groupByKey(exams, getSubjectKey).values()].filter(({ length }) => length > 1).flat(),
  );
  return SECTION_TITLES.flatMap((title) =>
    (sections.get(title) ?? []).map((candidate, index, section) => ({
      candidate,
      sectionTitle: index === 0 ? title : null,
      isLastInSection: index === section.length - 1,
      isOneOfSeveral: siblingExams.has(candidate.assessment),
    })),
  );
}
