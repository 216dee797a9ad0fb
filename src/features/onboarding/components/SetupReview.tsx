import { min } from 'date-fns/min';
import { type ReactElement, useState } from 'react';

import { TermSheet } from '@/components/terms/TermSheet';
import { TermsSection } from '@/components/terms/TermsSection';
import { UniversityCard } from '@/components/terms/UniversityCard';
import { WeeksSection } from '@/components/terms/WeeksSection';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { listDraftClasses } from '@/domain/setup/draftModule';
import type { SetupDraft } from '@/domain/setup/setupDraft';
import type { Term } from '@/domain/terms/term';
import { formatCount } from '@/domain/text/formatText';
import { Button } from '@/ui/Button';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';
import { UnsavedChangesGuard } from '@/ui/UnsavedChangesGuard';

import { DraftModulesSection } from './DraftModulesSection';
import { WeekQuestionBanner } from './WeekQuestionBanner';
import { useCompleteSetup } from '../hooks/useCompleteSetup';
import { useSetupDraft } from '../hooks/useSetupDraft';

export function SetupReview({ initialDraft }: { initialDraft: SetupDraft }): ReactElement {
  const { draft, saveProfile, saveTerm, deleteTerm, saveModule, eventGroupEditor } =
    useSetupDraft(initialDraft);
  const { profile, terms, modules } = draft;
  const [editedTerm, setEditedTerm] = useState<Term | 'new' | null>(null);
  const complete = useCompleteSetup();
  const classTimes = modules
    .filter(({ isSelected }) => isSelected)
    .flatMap(({ classes }) => classes.map(({ startsAt }) => startsAt));
  const hasClasses = classTimes.length > 0;

  return (
    <ScrollScreen
      hasFooterBorder
      topBar={<TopBar />}
      footer={
        <Button
          label="Looks right"
          isDisabled={terms.length === 0}
          isLoading={complete.isPending}
          onPress={() => complete.run(draft)}
        />
      }
    >
      <UnsavedChangesGuard hasUnsavedChanges={draft !== initialDraft} />
      <ScreenHeader
        overline={
          hasClasses
            ? `From ${formatCount(classTimes.length, 'class', 'classes')} in your timetable`
            : 'Tick the modules you take'
        }
        title="Does this look right?"
      />
      <WeekQuestionBanner draft={draft} onSaveTerm={saveTerm} />
      <UniversityCard profile={profile} onChange={saveProfile} />
      <TermsSection
        terms={terms}
        firstClassDate={hasClasses ? toCalendarDate(min(classTimes)) : undefined}
        onEdit={setEditedTerm}
      />
      <DraftModulesSection
        modules={modules}
        eventGroupEditor={eventGroupEditor}
        onSave={saveModule}
      />
      <WeeksSection
        terms={terms}
        profile={profile}
        onSaveTerm={saveTerm}
        onSaveProfile={saveProfile}
      />
      {editedTerm && (
        <TermSheet
          classes={listDraftClasses(modules)}
          term={editedTerm}
          terms={terms}
          profile={profile}
          onSave={(term) => {
            saveTerm(term);
            setEditedTerm(null);
          }}
          onDelete={(term) => {
            deleteTerm(term);
            setEditedTerm(null);
          }}
          onClose={() => setEditedTerm(null)}
        />
      )}
    </ScrollScreen>
  );
}
