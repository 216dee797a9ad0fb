import { type ReactElement, useState } from 'react';

import { getCalendarProfile } from '@/database/calendarProfiles';
import { listModuleTerms } from '@/database/moduleTerms';
import { calendarProfiles, terms } from '@/database/schema/calendar';
import { moduleTerms } from '@/database/schema/modules';
import { listTerms } from '@/database/terms';
import type { Term } from '@/domain/calendar/term';
import type { Module } from '@/domain/modules/module';
import { useAction, useDatabaseQuery } from '@/features/app-data';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { showUndoToast } from '@/ui/showToast';
import { TopBar } from '@/ui/TopBar';
import { deleteModule, restoreModule } from '@/use-cases/modules/deleteModule';
import { deleteTerm, saveCalendarProfile, saveTerm } from '@/use-cases/terms/editTerms';

import { TermSheet } from './editors/TermSheet';
import { TermsSection } from './editors/TermsSection';
import { WeeksSection } from './editors/WeeksSection';
import { ModulesSection } from './ModulesSection';
import { StoredModuleSheet } from './StoredModuleSheet';

export function ModulesAndTermsScreen({
  route: { params },
}: ScreenProps<'ModulesAndTerms'>): ReactElement {
  const calendar = useDatabaseQuery({
    key: ['modulesAndTerms'],
    tables: [calendarProfiles, terms, moduleTerms],
    read: async ({ database }) => ({
      profile: await getCalendarProfile(database),
      terms: await listTerms(database),
      moduleTerms: await listModuleTerms(database),
    }),
  });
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
  const restoreModuleAction = useAction(restoreModule);
  const deleteModuleAction = useAction(
    (context, module: Module) => deleteModule(context, module.id),
    {
      onSuccess: (_, [module]) => {
        setEditedModule(null);
        showUndoToast(`${module.title} deleted`, () => restoreModuleAction.run(module.id));
      },
    },
  );

  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader title="Modules and terms" />
      <ModulesSection onEdit={setEditedModule} onDelete={deleteModuleAction.run} />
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
          {...calendar}
          module={editedModule}
          onDelete={deleteModuleAction.run}
          onClose={() => setEditedModule(null)}
        />
      )}
      {calendar && editedTerm && (
        <TermSheet
          {...calendar}
          term={editedTerm}
          onSave={saveTermAction.run}
          onDelete={deleteTermAction.run}
          onClose={() => setEditedTerm(null)}
        />
      )}
    </ScrollScreen>
  );
}
