import FileUpIcon from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FailingLinkBanner } from '@/components/calendars/FailingLinkBanner';
import { SyncProblemBanner } from '@/components/calendars/SyncProblemBanner';
import { UniversityCard } from '@/components/terms/UniversityCard';
import { timetableSettingsQuery } from '@/database/connectedCalendars';
import type { TimetableOffer } from '@/domain/setup/timetableOffer';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useAction } from '@/hooks/useAction';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { TaskProgress } from '@/ui/TaskProgress';
import { TopBar } from '@/ui/TopBar';
import type { AppContext } from '@/use-cases/AppContext';
import type { TaskOptions } from '@/use-cases/runInTimeSlices';
import { saveCalendarProfile } from '@/use-cases/terms/editTerms';
import { importTimetableFile } from '@/use-cases/timetable/syncTimetable';

import { CalendarsSection } from './components/CalendarsSection';
import { ReviewLinks } from './components/ReviewLinks';
import { useImportResultHandler } from './hooks/useImportResultHandler';

async function pickAndImportFile(
  context: AppContext,
  task: TaskOptions,
): Promise<TimetableOffer | null> {
  const file = await context.services.filePicker.pickDocument(['calendar']);
  return file && importTimetableFile(context, file, task);
}

export function TimetableSettingsScreen(): ReactElement {
  const problem = useStore(useAppContext().timetableSync.store, (state) => state.problem);
  const settings = useDatabaseQuery(timetableSettingsQuery);
  const showImportResult = useImportResultHandler();
  const saveProfile = useAction(saveCalendarProfile);
  const importFile = useCancellableAction(pickAndImportFile, {
    onSuccess: (offer) => offer && showImportResult(offer),
  });

  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader title="Timetable" />
      <FailingLinkBanner purpose="timetable" />
      {problem && <SyncProblemBanner problem={problem} />}
      <ReviewLinks />
      {settings && (
        <>
          <CalendarsSection calendars={settings.calendars} />
          <Section title="University">
            <UniversityCard profile={settings.profile} onChange={saveProfile.run} />
          </Section>
          <Section title="Something missing?">
            <ListGroup>
              {importFile.progressFraction === null ? (
                <ListRow
                  icon={FileUpIcon}
                  tone="orange"
                  title="Import an .ics file"
                  subtitle={importFile.isPending ? 'Importing…' : 'Add a term or update classes'}
                  disabled={importFile.isPending}
                  onPress={importFile.run}
                />
              ) : (
                <TaskProgress
                  label="Importing…"
                  fraction={importFile.progressFraction}
                  onCancel={importFile.cancel}
                />
              )}
            </ListGroup>
          </Section>
        </>
      )}
    </ScrollScreen>
  );
}
