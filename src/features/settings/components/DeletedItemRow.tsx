import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check-big';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import ImageIcon from 'lucide-react-native/icons/image';
import LassoIcon from 'lucide-react-native/icons/lasso';
import ListTreeIcon from 'lucide-react-native/icons/list-tree';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import PercentIcon from 'lucide-react-native/icons/percent';
import TableIcon from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { formatWeekTitle } from '@/domain/calendar/week';
import type { DeletedItemIconName } from '@/domain/deleted-items/deletedItem';
import { getAssetId } from '@/domain/document/nodeAttributes';
import { getModuleShortName } from '@/domain/modules/module';
import { joinDetails } from '@/domain/text/formatText';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import type { IconComponent } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import type { DeletedItem } from '@/use-cases/deleted-items/deletedItems';

import { ImageThumbnail, SelectionThumbnail } from './DeletedItemThumbnails';

const ICONS: Record<DeletedItemIconName, IconComponent> = {
  attachment: PaperclipIcon,
  calendar: CalendarIcon,
  drawing: LassoIcon,
  exam: GraduationCapIcon,
  grade: PercentIcon,
  module: BookOpenIcon,
  note: NotebookTextIcon,
  plan: ListTreeIcon,
  todo: CircleCheckIcon,
};

function getIcon({ kind, node }: DeletedItem): IconComponent {
  if (node?.type === 'table') return TableIcon;
  return node?.type === 'image' ? ImageIcon : ICONS[kind.iconName];
}

function renderThumbnail({ id, kind, node }: DeletedItem): ReactElement | null {
  if (kind.name === 'selection') return <SelectionThumbnail deletionId={id} />;
  return node?.type === 'image' ? <ImageThumbnail assetId={getAssetId(node)} /> : null;
}

export function DeletedItemRow({
  item,
  onPress,
}: {
  item: DeletedItem;
  onPress: () => void;
}): ReactElement {
  const module = useModules().find(({ id }) => id === item.moduleId);
  const week = useWeeks().find(({ id }) => id === item.weekId);

  return (
    <ListRow
      icon={getIcon(item)}
      tone={module?.color ?? 'slate'}
      title={item.title}
      titleLineCount={2}
      subtitle={joinDetails([
        module && getModuleShortName(module),
        item.kind.label,
        week && formatWeekTitle(week),
      ])}
      accessory={renderThumbnail(item)}
      onPress={onPress}
    />
  );
}
