import { useState } from 'react';

import type { ImportCandidate, ImportChoice } from '@/domain/exams/importCandidates';

export interface CandidateEdits {
  /** Returns `candidate` with the student's changes. */
  applyEdits: (candidate: ImportCandidate) => ImportCandidate;
  editCandidates: (candidates: readonly ImportCandidate[], changes: Partial<ImportChoice>) => void;
}

export function useCandidateEdits(): CandidateEdits {
  const [editsById, setEditsById] = useState(new Map<string, Partial<ImportChoice>>());
  return {
    applyEdits: (candidate) => ({ ...candidate, ...editsById.get(candidate.id) }),
    editCandidates: (candidates, changes) =>
      setEditsById((previous) => {
        const next = new Map(previous);
        for (const { id } of candidates) next.set(id, { ...previous.get(id), ...changes });
        return next;
      }),
  };
}
