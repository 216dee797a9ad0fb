import { groupByKey } from '@/domain/collections';
import { isResit } from '@/domain/exams/assessment';
import { formatAssessmentTitle } from '@/domain/exams/describeAssessments';
import type { ImportCandidate } from '@/domain/exams/importCandidates';
import type { ListSection } from '@/ui/SectionedList';

const SECTION_TITLES = [
  'Moved, or new?',
  'Moved',
  'New exams',
  'Not in your modules yet',
  'Resits',
  'Deadlines, added as to-dos',
  'Deleted or left out before',
  'Already added',
] as const;

function getSectionTitle({
  status,
  assessment,
  moduleId,
  possibleTarget,
}: ImportCandidate): (typeof SECTION_TITLES)[number] {
  if (possibleTarget) return 'Moved, or new?';
  if (status === 'moved') return 'Moved';
  if (status === 'unchanged') return 'Already added';
  if (status === 'dismissed') return 'Deleted or left out before';
  if (assessment.kind === 'deadline') return 'Deadlines, added as to-dos';
  if (isResit(assessment)) return 'Resits';
  return moduleId === null ? 'Not in your modules yet' : 'New exams';
}

export function listReviewSections(
  candidates: readonly ImportCandidate[],
): ListSection<ImportCandidate>[] {
  const sections = groupByKey(candidates, getSectionTitle);
  return SECTION_TITLES.flatMap((title) => {
    const items = sections.get(title);
    return items ? { id: title, title, items } : [];
  });
}

/** Returns the ids of the exams that only their events' own titles distinguish. */
export function findAmbiguousIds(candidates: readonly ImportCandidate[]): Set<string> {
  const groups = groupByKey(candidates, ({ assessment }) => formatAssessmentTitle(assessment));
  const ambiguousGroups = [...groups.values()].filter((group) =>
    group.some(({ assessment }) => assessment.title !== group[0].assessment.title),
  );
  return new Set(ambiguousGroups.flat().map(({ id }) => id));
}
