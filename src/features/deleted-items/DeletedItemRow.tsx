import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check-big';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import ListTreeIcon from 'lucide-react-native/icons/list-tree';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';

import { formatWeekTitle } from '@/domain/calendar/week';
import { countRemainingDays, type DeletedItem } from '@/domain/deleted-items/deletedItem';
import { getModuleShortName } from '@/domain/modules/module';
import { formatCount, joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { useModules, useWeeks } from '@/features/app-data';
import type { IconComponent } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { useNow } from '@/ui/TimeProvider';

const KIND_DISPLAYS: Record<DeletedItem['kind'], { icon: IconComponent; label?: string }> = {
  module: { icon: BookOpenIcon, label: 'Module, with its notes' },
  note: { icon: NotebookTextIcon },
  node: { icon: PaperclipIcon },
  todo: { icon: CircleCheckIcon, label: 'To-do' },
  exam: { icon: GraduationCapIcon, label: 'Exam' },
  plan: { icon: ListTreeIcon, label: 'Plan' },
};

export function DeletedItemRow({
  item,
  onPress,
}: {
  item: DeletedItem;
  onPress: () => void;
}): ReactElement {
  const { icon, label } = KIND_DISPLAYS[item.kind];
  const module = useModules().find(({ id }) => id === item.moduleId);
  const week = useWeeks().find(({ id }) => id === item.weekId);
  const remainingDayCount = countRemainingDays(item.deletedAt, useNow());

  return (
    <ListRow
      icon={icon}
      tone={module?.color ?? 'slate'}
      title={item.title}
      titleLineCount={2}
      subtitle={joinDetails([
        module && getModuleShortName(module),
        label,
        week && formatWeekTitle(week),
        preventDetailBreaks(`${formatCount(remainingDayCount, 'day')} left`),
      ])}
      onPress={onPress}
    />
  );
}
