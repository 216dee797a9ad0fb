import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check-big';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import SettingsIcon from 'lucide-react-native/icons/settings';

export const TABS = [
  { name: 'ThisWeek', label: 'This Week', icon: CalendarDaysIcon },
  { name: 'Todos', label: 'To-dos', icon: CircleCheckIcon },
  { name: 'Exams', label: 'Exams', icon: GraduationCapIcon },
  { name: 'Settings', label: 'Settings', icon: SettingsIcon },
] as const;
