import { useMemo, useState } from 'react';

import type { EventGroupEditor } from '@/components/modules/EventGroupList';
import {
  correctDraft,
  linkDraftEventGroups,
  listSourceEventGroups,
} from '@/domain/setup/correctDraft';
import type { DraftModule } from '@/domain/setup/draftModule';
import {
  dismissDraftTerm,
  rederiveDraftTerms,
  restoreDraftTerm,
  type SetupDraft,
} from '@/domain/setup/setupDraft';
import type { CalendarProfile } from '@/domain/terms/calendarProfile';
import { applyTermEdit } from '@/domain/terms/editTerms';
import type { Term } from '@/domain/terms/term';
import { showUndoToast } from '@/ui/showToast';
import { useToday } from '@/ui/TimeProvider';

interface SetupDraftEditor {
  draft: SetupDraft;
  saveProfile: (profile: CalendarProfile) => void;
  saveTerm: (term: Term) => void;
  deleteTerm: (term: Term) => void;
  saveModule: (module: DraftModule) => void;
  eventGroupEditor: EventGroupEditor;
}

export function useSetupDraft(initialDraft: SetupDraft): SetupDraftEditor {
  const today = useToday();
  const [draft, setDraft] = useState(initialDraft);
  const groups = useMemo(
    () => listSourceEventGroups(draft.sourceTimetable),
    [draft.sourceTimetable],
  );

  return {
    draft,
    saveProfile: (profile) => setDraft(rederiveDraftTerms({ ...draft, profile }, today)),
    saveTerm: (term) => setDraft({ ...draft, terms: applyTermEdit(draft.terms, term, today) }),
    deleteTerm(term) {
      setDraft(dismissDraftTerm(draft, term));
      showUndoToast(`${term.name} deleted`, () =>
        setDraft((current) => restoreDraftTerm(current, term)),
      );
    },
    saveModule(module) {
      const modules = draft.modules.some(({ id }) => id === module.id)
        ? draft.modules.map((other) => (other.id === module.id ? module : other))
        : [...draft.modules, module];
      setDraft(rederiveDraftTerms({ ...draft, modules }, today));
    },
    eventGroupEditor: {
      groups: linkDraftEventGroups(groups, draft.modules),
      modules: draft.modules
        .filter(({ isSelected }) => isSelected)
        .map((module) => ({ ...module, termName: null })),
      correctGroup: (groupKey, choice) =>
        setDraft(rederiveDraftTerms(correctDraft(draft, groupKey, choice), today)),
    },
  };
}
