import { useQuery } from '@tanstack/react-query';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarSearchIcon from 'lucide-react-native/icons/calendar-search';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import type { LinkCopy } from '@/domain/calendar-links/calendarLink';
import type { SetupDraft } from '@/domain/setup/setupDraft';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAppContext } from '@/hooks/AppContextProvider';
import type { PickedFile } from '@/services/FilePicker';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingState } from '@/ui/LoadingState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';
import type { AppContext } from '@/use-cases/AppContext';
import type { TaskOptions } from '@/use-cases/runInTimeSlices';
import {
  createDraftFromCalendars,
  createDraftFromTimetable,
  readFileTimetable,
  readLinkTimetable,
} from '@/use-cases/timetable/readTimetable';

import { SetupAlternatives } from './components/SetupAlternatives';
import { SetupReview } from './components/SetupReview';

export type SetupSource =
  { calendars: DeviceCalendar[] } | { file: PickedFile } | { linkCopy: LinkCopy };

async function readDraft(
  context: AppContext,
  source: SetupSource,
  task: TaskOptions,
): Promise<SetupDraft> {
  if ('calendars' in source) return createDraftFromCalendars(context, source.calendars, task);
  const timetable = await ('linkCopy' in source
    ? readLinkTimetable(context, source.linkCopy, task)
    : readFileTimetable(context, source.file, task));
  return createDraftFromTimetable(context, timetable);
}

export function SetupReviewScreen({
  route: { params: source },
}: ScreenProps<'SetupReview'>): ReactElement {
  const context = useAppContext();
  const { goBack } = useAppNavigation();
  const [progressFraction, setProgressFraction] = useState<number>();
  const {
    data: draft,
    error,
    isPending,
  } = useQuery({
    queryKey: ['setupDraft', source],
    queryFn: ({ signal }) =>
      readDraft(context, source, { signal, onProgress: setProgressFraction }),
    gcTime: 0,
  });

  if (draft && draft.modules.length > 0) return <SetupReview initialDraft={draft} />;
  if (isPending) {
    return (
      <ScrollScreen topBar={<TopBar />}>
        <LoadingState
          hasHeader
          label="Reading your timetable…"
          rowCount={5}
          progressFraction={progressFraction}
        />
      </ScrollScreen>
    );
  }

  const sourceName = 'file' in source ? 'that file' : 'that calendar';
  const action = {
    label: 'calendars' in source ? 'Back to calendars' : 'Go back',
    onPress: goBack,
  };
  return (
    <ScrollScreen topBar={<TopBar />}>
      {error ? (
        <EmptyState
          errorIcon={CalendarXIcon}
          title={`Couldn’t read ${sourceName}`}
          message={getUserMessage(error)}
          action={action}
        />
      ) : (
        <EmptyState
          icons={[BookOpenIcon, CalendarSearchIcon, ClockIcon]}
          tone="orange"
          title="No classes found"
          message={`Nothing in ${sourceName} looks like a class. Your timetable may not be published yet.`}
          action={action}
        />
      )}
      <SetupAlternatives />
    </ScrollScreen>
  );
}
