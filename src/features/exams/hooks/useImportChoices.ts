import { useState } from 'react';

import { getSubjectKey } from '@/domain/exams/assessment';
import { indexExcludedSittings } from '@/domain/exams/groupSittings';
import type { ImportCandidate } from '@/domain/exams/importCandidates';

interface ImportChoices {
  /** Returns `candidate` with the student's changes. */
  applyEdits: (candidate: ImportCandidate) => ImportCandidate;
  setSelected: (candidate: ImportCandidate, isSelected: boolean) => void;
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
  const [selectionsByKey, setSelectionsByKey] = useState(new Map<string, boolean>());
  const [moduleIdsBySubject, setModuleIdsBySubject] = useState(new Map<string, string | null>());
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

  function applyEdits(candidate: ImportCandidate): ImportCandidate {
    const assignedId = moduleIdsBySubject.get(getSubjectKey(candidate.assessment));
    return {
      ...candidate,
      isSelected: selectionsByKey.get(candidate.key) ?? isSuggested(candidate),
      moduleId: assignedId === undefined || candidate.target ? candidate.moduleId : assignedId,
    };
  }

  function setSelected({ key }: ImportCandidate, isSelected: boolean): void {
    setSelectionsByKey((previous) => new Map(previous).set(key, isSelected));
  }

  function assignModule(candidate: ImportCandidate, moduleId: string | null): void {
    setModuleIdsBySubject((previous) =>
      new Map(previous).set(getSubjectKey(candidate.assessment), moduleId),
    );
    setSelected(candidate, true);
  }

  return { applyEdits, setSelected, assignModule, groupNames, groupName, setGroupName };
}
