import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check-big';
import ClockIcon from 'lucide-react-native/icons/clock';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import {
  isReminderKindEnabled,
  REMINDER_SCHEDULE_LABELS,
  type ReminderKind,
} from '@/domain/reminders/reminder';
import { useSettings } from '@/hooks/CoreDataProvider';
import type { ToneName } from '@/theme/colors';
import type { IconComponent } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SwitchRow } from '@/ui/SwitchRow';
import { TopBar } from '@/ui/TopBar';

import { UpcomingReminders } from './components/UpcomingReminders';
import { useReminderKinds } from './hooks/useReminderKinds';
import { useReminderSwitch } from './hooks/useReminderSwitch';

const KIND_ROWS: Record<ReminderKind, { title: string; icon: IconComponent; tone: ToneName }> = {
  assignment: { title: 'Assignments', icon: FileTextIcon, tone: 'blue' },
  task: { title: 'Tasks', icon: CircleCheckIcon, tone: 'green' },
  reading: { title: 'Reading', icon: BookOpenIcon, tone: 'orange' },
  revision: { title: 'Revision', icon: HourglassIcon, tone: 'teal' },
  exam: { title: 'Exams', icon: GraduationCapIcon, tone: 'pink' },
  class: { title: 'Classes', icon: ClockIcon, tone: 'purple' },
  recall: { title: 'Bring notes back', icon: RepeatIcon, tone: 'accent' },
  renewal: { title: 'Plus renewal', icon: SparklesIcon, tone: 'ochre' },
};

export function ReminderSettingsScreen(): ReactElement {
  const settings = useSettings();
  const kinds = useReminderKinds();
  const setKindEnabled = useReminderSwitch();

  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader title="Reminders" />
      <ReminderBanner />
      <ListGroup>
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            {...KIND_ROWS[kind]}
            subtitle={REMINDER_SCHEDULE_LABELS[kind]}
            isOn={isReminderKindEnabled(kind, settings)}
            onChange={(isOn) => setKindEnabled(kind, isOn)}
          />
        ))}
      </ListGroup>
      <UpcomingReminders />
    </ScrollScreen>
  );
}
