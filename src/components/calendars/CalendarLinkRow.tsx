import LinkIcon from 'lucide-react-native/icons/link';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import UnlinkIcon from 'lucide-react-native/icons/unlink';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { type CalendarLink, hasPersistentFailure } from '@/domain/calendar-links/calendarLink';
import { LINK_FAILURE_TEXTS } from '@/domain/calendar-links/linkFailure';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useAction } from '@/hooks/useAction';
import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { showUndoToast } from '@/ui/showToast';
import { TaskProgress } from '@/ui/TaskProgress';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import {
  deleteCalendarLink,
  restoreCalendarLink,
} from '@/use-cases/calendar-links/editCalendarLinks';
import { refreshCalendarLinks } from '@/use-cases/calendar-links/refreshCalendarLinks';

import { ReplaceLinkSheet } from './ReplaceLinkSheet';

function useStatusProps({ host, status }: CalendarLink): Partial<ListRowProps> {
  const { formatTime, formatRelativeDay } = useDateFormatter();
  const now = useNow();
  if (!status.failure) return { icon: LinkIcon, tone: 'green', subtitle: host };

  const succeededAt = new Date(status.succeededAt);
  const copyText = `Last copy: ${formatRelativeDay(succeededAt, now)}, ${formatTime(succeededAt)}`;
  return {
    icon: UnlinkIcon,
    tone: hasPersistentFailure(status) ? 'danger' : 'orange',
    subtitle: `${LINK_FAILURE_TEXTS[status.failure.cause].title}\n${copyText}`,
  };
}

/** A stored link with its status. It opens a menu to refresh, replace or remove the link. */
export function CalendarLinkRow({ link }: { link: CalendarLink }): ReactElement {
  const { id, title, purpose } = link;
  const [openSheet, setOpenSheet] = useState<'menu' | 'replace' | null>(null);
  const statusProps = useStatusProps(link);
  const downloadTask = useStore(
    useAppContext().calendarLinkSync.store,
    (state) => state.downloadTasks[id],
  );
  const refresh = useAction(refreshCalendarLinks);
  const restore = useAction(restoreCalendarLink);
  const remove = useAction(deleteCalendarLink, {
    onSuccess: () => showUndoToast('Link removed', () => restore.run(id)),
  });

  const menuItems: MenuItem[] = [
    {
      title: 'Refresh now',
      icon: RefreshCwIcon,
      onPress: () => refresh.run(purpose, { isForced: true }),
    },
    { title: 'Replace link', icon: LinkIcon, onPress: () => setOpenSheet('replace') },
    { title: 'Remove link', icon: TrashIcon, tone: 'danger', onPress: () => remove.run(id) },
  ];

  return (
    <>
      {downloadTask ? (
        <TaskProgress
          label={`Downloading ${title}…`}
          fraction={downloadTask.progressFraction ?? 0}
          onCancel={downloadTask.cancel}
        />
      ) : (
        <ListRow
          {...statusProps}
          title={title}
          titleLineCount={2}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      {openSheet === 'menu' && (
        <MenuSheet title={title} items={menuItems} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'replace' && (
        <ReplaceLinkSheet link={link} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
