import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FlagIcon from 'lucide-react-native/icons/flag';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';

import type { EventRole } from '@/domain/timetable/corrections/timetableEntry';
import type { IconComponent } from '@/ui/Icon';

export const ROLE_ICONS: Record<EventRole, IconComponent> = {
  class: CalendarDaysIcon,
  exam: GraduationCapIcon,
  deadline: FlagIcon,
  ignored: EyeOffIcon,
};
