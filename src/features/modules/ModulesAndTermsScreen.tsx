import { type ReactElement, useState } from 'react';

import { TermSheet } from '@/components/terms/TermSheet';
import { TermsSection } from '@/components/terms/TermsSection';
import { WeeksSection } from '@/components/terms/WeeksSection';
import { storedCalendarQuery } from '@/database/calendarProfiles';
import type { Module } from '@/domain/modules/module';
import type { Term } from '@/domain/terms/term';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { showUndoToast } from '@/ui/showToast';
import { TopBar } from '@/ui/TopBar';
import { deleteTerm, saveCalendarProfile, saveTerm } from '@/use-cases/terms/editTerms';
import { termClassesQuery } from '@/use-cases/terms/termClassesQuery';

import { ModulesSection } from './components/ModulesSection';
import { StoredModuleSheet } from './components/StoredModuleSheet';
import { useDeleteModule } from './hooks/useDeleteModule';

export function ModulesAndTermsScreen({
  route: { params },
}: ScreenProps<'ModulesAndTerms'>): ReactElement {
  const calendar = useDatabaseQuery(storedCalendarQuery);
  const classes = useDatabaseQuery(termClassesQuery);
  const [editedModule, setEditedModule] = useState<Module | 'new' | null>(
    params?.action === 'addModule' ? 'new' : null,
  );
  const [editedTerm, setEditedTerm] = useState<Term | 'new' | null>(
    params?.action === 'addTerm' ? 'new' : null,
  );

  const saveProfileAction = useAction(saveCalendarProfile);
  const saveTermAction = useAction(saveTerm, { onSuccess: () => setEditedTerm(null) });
  const deleteTermAction = useAction((context, term: Term) => deleteTerm(context, term.id), {
    onSuccess: (_, [term]) => {
      setEditedTerm(null);
      showUndoToast(`${term.name} deleted`, () => saveTermAction.run(term));
    },
  });
  const deleteModule = useDeleteModule(() => setEditedModule(null));

  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader title="Modules and terms" />
      <ModulesSection onEdit={setEditedModule} onDelete={deleteModule} />
      {calendar && (
        <>
          <TermsSection terms={calendar.terms} onEdit={setEditedTerm} />
          <WeeksSection
            {...calendar}
            onSaveTerm={saveTermAction.run}
            onSaveProfile={saveProfileAction.run}
          />
        </>
      )}
      {calendar && editedModule && (
        <StoredModuleSheet
          terms={calendar.terms}
          module={editedModule}
          onDelete={deleteModule}
          onMerged={() => setEditedModule(null)}
          onClose={() => setEditedModule(null)}
        />
      )}
      {calendar && classes && editedTerm && (
        <TermSheet
          {...calendar}
          classes={classes}
          term={editedTerm}
          onSave={saveTermAction.run}
          onDelete={deleteTermAction.run}
          onClose={() => setEditedTerm(null)}
        />
      )}
    </ScrollScreen>
  );
}
