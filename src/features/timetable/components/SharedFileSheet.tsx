import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';

import type { SharedCalendarFile } from '@/domain/share-intake/sharedCalendar';
import { getUserMessage } from '@/domain/UserFacingError';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { Banner } from '@/ui/Banner';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { Sheet } from '@/ui/Sheet';
import { TaskProgress } from '@/ui/TaskProgress';
import type { AppContext } from '@/use-cases/AppContext';
import type { TaskOptions } from '@/use-cases/runInTimeSlices';
import { copySharedCalendar } from '@/use-cases/share-intake/sharedCalendars';
import { importTimetableFile } from '@/use-cases/timetable/syncTimetable';

import { useImportResultHandler } from '../hooks/useImportResultHandler';

interface SharedFileSheetProps {
  sharedFile: SharedCalendarFile;
  onClose: () => void;
}

export function SharedFileSheet({ sharedFile, onClose }: SharedFileSheetProps): ReactElement {
  const { isSetupComplete } = useSettings();
  const { navigateTo } = useAppNavigation();
  const showImportResult = useImportResultHandler();
  const [error, setError] = useState<Error | null>(null);

  async function importSharedFile(context: AppContext, task: TaskOptions): Promise<void> {
    const file = await copySharedCalendar(context, sharedFile);
    if (!isSetupComplete) return navigateTo('SetupReview', { file });
    showImportResult(await importTimetableFile(context, file, task));
  }

  const importFile = useCancellableAction(importSharedFile, {
    onSuccess: onClose,
    onError: setError,
  });

  return (
    <Sheet
      title="Import this timetable?"
      action={{ label: 'Cancel', onPress: onClose }}
      primaryAction={{ label: 'Import', isLoading: importFile.isPending, onPress: importFile.run }}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          icon={CalendarIcon}
          tone="green"
          title={sharedFile.fileName}
          titleLineCount={2}
          subtitle="You choose which new modules to add"
        />
        {importFile.progressFraction !== null && (
          <TaskProgress label="Reading your timetable…" fraction={importFile.progressFraction} />
        )}
      </ListGroup>
      {error && (
        <Banner
          icon={CalendarXIcon}
          tone="danger"
          title="Couldn’t import it"
          message={getUserMessage(error)}
        />
      )}
    </Sheet>
  );
}
