import CheckIcon from 'lucide-react-native/icons/check';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FailingLinkBanner } from '@/components/calendars/FailingLinkBanner';
import { SyncProblemBanner } from '@/components/calendars/SyncProblemBanner';
import { UniversityCard } from '@/components/terms/UniversityCard';
import { timetableSettingsQuery } from '@/database/connectedCalendars';
import { countSelectedChanges, type TimetableOffer } from '@/domain/setup/timetableOffer';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { showToast } from '@/ui/showToast';
import { TopBar } from '@/ui/TopBar';
import type { AppContext } from '@/use-cases/AppContext';
import { saveCalendarProfile } from '@/use-cases/terms/editTerms';
import { importTimetableFile } from '@/use-cases/timetable/syncTimetable';

import { CalendarsSection } from './components/CalendarsSection';
import { ReviewLinks } from './components/ReviewLinks';

async function pickAndImportFile(context: AppContext): Promise<TimetableOffer | null> {
  const file = await context.services.filePicker.pickDocument(['calendar']);
  return file && importTimetableFile(context, file);
}

export function TimetableSettingsScreen(): ReactElement {
  const { problem } = useStore(useAppContext().timetableSync.store);
  const settings = useDatabaseQuery(timetableSettingsQuery);
  const { navigateTo } = useAppNavigation();
  const saveProfile = useAction(saveCalendarProfile);
  const importFile = useAction(pickAndImportFile, {
    onSuccess: (importedOffer) => {
      if (!importedOffer) return;
      if (countSelectedChanges(importedOffer) > 0)
        navigateTo('TimetableChanges', { list: 'pending' });
      else showToast({ message: 'Timetable updated', icon: CheckIcon });
    },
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
              <ListRow
                icon={FileUpIcon}
                tone="orange"
                title="Import an .ics file"
                subtitle={importFile.isPending ? 'Importing…' : 'Add a term or update classes'}
                disabled={importFile.isPending}
                onPress={importFile.run}
              />
            </ListGroup>
          </Section>
        </>
      )}
    </ScrollScreen>
  );
}
