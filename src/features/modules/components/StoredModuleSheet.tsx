import { type ReactElement, useEffect, useState } from 'react';

import { ModuleEventList } from '@/components/modules/EventGroupList';
import { ModuleSheet } from '@/components/modules/ModuleSheet';
import { TermList } from '@/components/terms/TermList';
import type { Module } from '@/domain/modules/module';
import { formatTermDates } from '@/domain/terms/formatTerm';
import { listRemainingTerms, type Term } from '@/domain/terms/term';
import { toggleItem } from '@/domain/toggleItem';
import { useModules, useModuleTerms } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { Button } from '@/ui/Button';
import { Footnote } from '@/ui/Footnote';
import { LabeledField } from '@/ui/LabeledField';
import { OptionRow } from '@/ui/OptionRow';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';
import { addModule, editModule } from '@/use-cases/modules/editModules';
import { syncTimetable } from '@/use-cases/timetable/syncTimetable';

import { MergeModuleSheet } from './MergeModuleSheet';
import { useEventGroupEditor } from '../hooks/useEventGroupEditor';

interface StoredModuleSheetProps {
  module: Module | 'new';
  terms: readonly Term[];
  onDelete: (module: Module) => void;
  onMerged: (targetId: string) => void;
  onClose: () => void;
}

/** The module editor after set-up, which also assigns terms, merges and deletes. */
export function StoredModuleSheet({
  module,
  terms,
  onDelete,
  onMerged,
  onClose,
}: StoredModuleSheetProps): ReactElement {
  const modules = useModules();
  const moduleTerms = useModuleTerms();
  const eventGroupEditor = useEventGroupEditor();
  const today = useToday();
  const formatter = useDateFormatter();
  const [initialTermIds] = useState(() =>
    module === 'new'
      ? listRemainingTerms(terms, today).map(({ id }) => id)
      : moduleTerms.filter(({ moduleId }) => moduleId === module.id).map(({ termId }) => termId),
  );
  const [termIds, setTermIds] = useState(initialTermIds);
  const [isMerging, setIsMerging] = useState(false);
  const syncAction = useAction(syncTimetable);
  const addAction = useAction(addModule, {
    onSuccess: () => {
      onClose();
      // The timetable may have classes with the new module's code.
      syncAction.run();
    },
  });
  const editAction = useAction(editModule, { onSuccess: onClose });
  // Undoing a split deletes its module.
  const isDeleted = module !== 'new' && !modules.some(({ id }) => id === module.id);
  useEffect(() => {
    if (isDeleted) onClose();
  }, [isDeleted, onClose]);

  function saveModule(fields: Omit<Module, 'id'>): void {
    if (module !== 'new') editAction.run(module.id, { ...fields, termIds });
    else if (!addAction.isPending) addAction.run({ ...fields, termIds });
  }

  return (
    <>
      <ModuleSheet
        module={module}
        modules={modules}
        hasExtraChanges={termIds !== initialTermIds}
        onSave={saveModule}
        onClose={onClose}
      >
        {module !== 'new' && <ModuleEventList moduleId={module.id} editor={eventGroupEditor} />}
        <LabeledField label="Taught in">
          <TermList
            terms={terms}
            renderRow={(term) => (
              <OptionRow
                key={term.id}
                role="checkbox"
                title={term.name}
                value={formatTermDates(term, today, formatter)}
                isChecked={termIds.includes(term.id)}
                onPress={() => setTermIds(toggleItem(termIds, term.id))}
              />
            )}
          />
        </LabeledField>
        {module !== 'new' && (
          <Footnote>Finished with it? Untick a term to hide its card and keep its notes.</Footnote>
        )}
        {module !== 'new' && modules.length > 1 && (
          <Button
            label="Merge into another module"
            variant="plain"
            onPress={() => setIsMerging(true)}
          />
        )}
        {module !== 'new' && (
          <Button
            label="Delete module"
            variant="plain"
            tone="danger"
            onPress={() => onDelete(module)}
          />
        )}
      </ModuleSheet>
      {isMerging && module !== 'new' && (
        <MergeModuleSheet source={module} onMerged={onMerged} onClose={() => setIsMerging(false)} />
      )}
    </>
  );
}
