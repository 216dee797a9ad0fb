import { useState } from 'react';

import type { BriefAnalysis } from '@/domain/brief-analysis/analyzeBrief';
import type { WorkOutline } from '@/domain/plans/plan';
import { useAction } from '@/hooks/useAction';
import { BriefPlanner } from '@/use-cases/planning/BriefPlanner';

interface OutlineDraft {
  analysis: BriefAnalysis;
  outline: WorkOutline;
  hasSuggestions: boolean;
}

interface OutlineDraftState {
  /** Null while the draft is closed. */
  draft: OutlineDraft | null;
  isSuggesting: boolean;
  /** Suggests the parts of a new brief. Reopening the same brief keeps the student's changes. */
  openDraft: (analysis: BriefAnalysis) => void;
  closeDraft: () => void;
  setOutline: (outline: WorkOutline) => void;
}

export function useOutlineDraft(): OutlineDraftState {
  const [draft, setDraft] = useState<OutlineDraft | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const openAction = useAction(async ({ services }, analysis: BriefAnalysis) => {
    if (analysis !== draft?.analysis) {
      const planner = new BriefPlanner(services.languageModel, services.diagnostics);
      const parts = await planner.suggestParts(analysis);
      setDraft({
        analysis,
        outline: { ...analysis.outline, parts },
        hasSuggestions: parts.length > 0,
      });
    }
    setIsOpen(true);
  });

  return {
    draft: isOpen ? draft : null,
    isSuggesting: openAction.isPending,
    openDraft: openAction.run,
    closeDraft: () => setIsOpen(false),
    setOutline: (outline) => setDraft((current) => current && { ...current, outline }),
  };
}
