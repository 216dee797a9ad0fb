import { useState } from 'react';

import { getSubjectKey } from '@/domain/exams/assessment';
import type { ImportCandidate } from '@/domain/exams/importCandidates';

interface ImportChoices {
  /** Returns `candidate` with the student's changes. */
  applyEdits: (candidate: ImportCandidate) => ImportCandidate;
  setSelected: (candidate: ImportCandidate, isSelected: boolean) => void;
  /** Applies to every new candidate that names the same module. */
  assignModule: (candidate: ImportCandidate, moduleId: string | null) => void;
}

export function useImportChoices(): ImportChoices {
  const [selectionsByKey, setSelectionsByKey] = useState(new Map<string, boolean>());
  const [moduleIdsBySubject, setModuleIdsBySubject] = useState(new Map<string, string | null>());

  function applyEdits(candidate: ImportCandidate): ImportCandidate {
    const assignedId = moduleIdsBySubject.get(getSubjectKey(candidate.assessment));
    return {
      ...candidate,
      isSelected: selectionsByKey.get(candidate.key) ?? candidate.isSelected,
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

  return { applyEdits, setSelected, assignModule };
}
