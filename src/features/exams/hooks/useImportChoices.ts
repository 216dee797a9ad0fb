import { useState } from 'react';

import { getSubjectKey } from '@/domain/exams/assessment';
import { indexExcludedSittings } from '@/domain/exams/groupSittings';
import type { ImportCandidate } from '@/domain/exams/importCandidates';
import { type CandidateEdits, useCandidateEdits } from '@/hooks/useCandidateEdits';

interface ImportChoices extends CandidateEdits {
  /** Applies to every new candidate that names the same module. */
  assignModule: (candidate: ImportCandidate, moduleId: string | null) => void;
  /** The groups that sit an exam separately. */
  groupNames: string[];
  /** Null until the student says which group they are in. */
  groupName: string | null;
  /** Deselects the sittings of other groups. */
  setGroupName: (groupName: string | null) => void;
}

export function useImportChoices(candidates: readonly ImportCandidate[]): ImportChoices {
  const { applyEdits, editCandidates } = useCandidateEdits();
  const [groupName, setGroupName] = useState<string | null>(null);
  const excludedSittings = indexExcludedSittings(
    candidates
      .filter(({ status, isSelected }) => status === 'new' && isSelected)
      .map(({ assessment }) => assessment),
  );
  const groupNames = [...excludedSittings.keys()].sort(
    (first, second) => first.length - second.length || first.localeCompare(second),
  );

  function isSuggested({ assessment, isSelected }: ImportCandidate): boolean {
    const isExcluded = groupName !== null && excludedSittings.get(groupName)?.has(assessment);
    return isSelected && !isExcluded;
  }

  function assignModule(candidate: ImportCandidate, moduleId: string | null): void {
    const subjectKey = getSubjectKey(candidate.assessment);
    const siblings = candidates.filter(
      ({ assessment, target }) => !target && getSubjectKey(assessment) === subjectKey,
    );
    editCandidates(siblings, { moduleId });
    editCandidates([candidate], { isSelected: true });
  }

  return {
    applyEdits: (candidate) => applyEdits({ ...candidate, isSelected: isSuggested(candidate) }),
    editCandidates,
    assignModule,
    groupNames,
    groupName,
    setGroupName,
  };
}
