import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check-big';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import ImageIcon from 'lucide-react-native/icons/image';
import ListTreeIcon from 'lucide-react-native/icons/list-tree';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import TableIcon from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { formatWeekTitle } from '@/domain/calendar/week';
import type { DeletedItem } from '@/domain/deleted-items/deletedItem';
import { getAssetId } from '@/domain/document/nodeAttributes';
import { getModuleShortName } from '@/domain/modules/module';
import { joinDetails } from '@/domain/text/formatText';
import { useModules, useWeeks } from '@/features/app-data';
import { Thumbnail, useAssetWithFile } from '@/features/pictures';
import type { IconComponent } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

const KIND_DISPLAYS: Record<DeletedItem['kind'], { icon: IconComponent; label?: string }> = {
  module: { icon: BookOpenIcon, label: 'Module, with its notes' },
  note: { icon: NotebookTextIcon },
  node: { icon: PaperclipIcon },
  todo: { icon: CircleCheckIcon, label: 'To-do' },
  exam: { icon: GraduationCapIcon, label: 'Exam' },
  plan: { icon: ListTreeIcon, label: 'Plan' },
};

const THUMBNAIL_WIDTH = 56;

function getIcon({ kind, node }: DeletedItem): IconComponent {
  if (node?.type === 'table') return TableIcon;
  return node?.type === 'image' ? ImageIcon : KIND_DISPLAYS[kind].icon;
}

function DeletedPicture({ assetId }: { assetId: string }): ReactElement | null {
  const asset = useAssetWithFile(assetId);
  return asset ? <Thumbnail path={asset.path} width={THUMBNAIL_WIDTH} /> : null;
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
        KIND_DISPLAYS[item.kind].label,
        week && formatWeekTitle(week),
      ])}
      accessory={item.node?.type === 'image' && <DeletedPicture assetId={getAssetId(item.node)} />}
      onPress={onPress}
    />
  );
}
