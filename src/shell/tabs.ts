import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check-big';
import ClockIcon from 'lucide-react-native/icons/clock';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import SettingsIcon from 'lucide-react-native/icons/settings';

export const TABS = [
  { name: 'ThisWeek', label: 'This Week', icon: CalendarDaysIcon },
  { name: 'Timetable', label: 'Timetable', icon: ClockIcon },
  { name: 'Todos', label: 'To-dos', icon: CircleCheckIcon },
  { name: 'Exams', label: 'Exams', icon: GraduationCapIcon },
  { name: 'Settings', label: 'Settings', icon: SettingsIcon },
] as const;
