import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import InboxIcon from 'lucide-react-native/icons/inbox';
import { type ReactElement, useState } from 'react';

import { groupByKey } from '@/domain/collections';
import type { AssessmentKind } from '@/domain/exams/assessment';
import {
  type ChangeNotice,
  formatNoticeTimes,
  formatNoticeTitle,
} from '@/domain/exams/describeAssessments';
import { useModules } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { changeNoticesQuery, dismissChangeNotices } from '@/use-cases/exams/changeNotices';

import { TodoEditorSheet } from '../todo-editor/TodoEditorSheet';

/** A sheet is not virtualized, so its rows are paged. */
const PAGE_SIZE = 50;
const BANNER_STYLES = {
  added: { icon: InboxIcon, tone: 'accent' },
  moved: { icon: CalendarClockIcon, tone: 'orange' },
  cancelled: { icon: CalendarXIcon, tone: 'orange' },
} as const;

function NoticeBanner({ notices }: { notices: [ChangeNotice, ...ChangeNotice[]] }): ReactElement {
  const now = useNow();
  const formatter = useDateFormatter();
  const modules = useModules();
  const [isListOpen, setIsListOpen] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [editedTodoId, setEditedTodoId] = useState<string | null>(null);
  const dismissAction = useAction(dismissChangeNotices);
  const [firstNotice] = notices;
  const title = formatNoticeTitle(notices);
  const bannerStyle = BANNER_STYLES[firstNotice.change];
  const dismissButton = { label: 'Got it', onPress: () => dismissAction.run(notices) };

  if (notices.length === 1 && firstNotice.change !== 'added') {
    return (
      <Banner
        {...bannerStyle}
        title={title}
        message={formatNoticeTimes(firstNotice, now, formatter)}
        action={dismissButton}
      />
    );
  }

  function formatSubtitle(notice: ChangeNotice): string {
    const module = modules.find(({ id }) => id === notice.target.moduleId);
    return [module?.title, formatNoticeTimes(notice, now, formatter)].filter(Boolean).join('\n');
  }

  return (
    <>
      <Banner
        {...bannerStyle}
        title={title}
        action={{
          label: 'Review',
          accessibilityLabel: `Review: ${title}`,
          onPress: () => setIsListOpen(true),
        }}
      />
      {isListOpen && (
        <Sheet title={title} primaryAction={dismissButton} onClose={() => setIsListOpen(false)}>
          <ListGroup>
            {notices.slice(0, visibleCount).map((notice) => (
              <ListRow
                key={notice.recordId}
                title={notice.target.title}
                titleLineCount={2}
                subtitle={formatSubtitle(notice)}
                onPress={() => setEditedTodoId(notice.target.id)}
              />
            ))}
          </ListGroup>
          {notices.length > visibleCount && (
            <Button
              variant="plain"
              label={`Show more (${notices.length - visibleCount})`}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </Sheet>
      )}
      {editedTodoId !== null && (
        <TodoEditorSheet todoId={editedTodoId} onClose={() => setEditedTodoId(null)} />
      )}
    </>
  );
}

/** Each exam has its own banner. Deadlines share one for each source and kind of change. */
function getBannerKey({ target, recordId, sourceId, change }: ChangeNotice): string {
  return target.kind === 'exam' ? recordId : `${sourceId} ${change}`;
}

/** What syncs have added, moved or cancelled, until it is dismissed. `kind` defaults to both. */
export function ChangeNotices({ kind }: { kind?: AssessmentKind }): ReactElement[] {
  const notices = (useDatabaseQuery(changeNoticesQuery) ?? []).filter(
    ({ target }) => !kind || target.kind === kind,
  );
  return [...groupByKey(notices, getBannerKey)].map(([key, group]) => (
    <NoticeBanner key={key} notices={group} />
  ));
}
