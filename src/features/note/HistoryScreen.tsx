import FileTextIcon from 'lucide-react-native/icons/file-text';
import HistoryIcon from 'lucide-react-native/icons/history';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { noteTypographyQuery } from '@/database/notes';
import { noteHistoryQuery } from '@/database/noteVersions';
import { formatWeekTitle } from '@/domain/calendar/week';
import { groupByKey } from '@/domain/collections';
import { getModuleShortName } from '@/domain/modules/module';
import { MAX_VERSION_COUNT, type NoteVersion } from '@/domain/notes/noteVersion';
import { joinDetails } from '@/domain/text/formatText';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { EmptyState } from '@/ui/EmptyState';
import { Footnote } from '@/ui/Footnote';
import { ListDetailLayout } from '@/ui/ListDetailLayout';
import { ListGroup } from '@/ui/ListGroup';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { RouteParams, ScreenProps } from '@/ui/navigation/routes';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { VersionRow } from './components/VersionRow';
import { NoteVersionScreen } from './NoteVersionScreen';

interface HistoryRow {
  version: NoteVersion;
  isCurrent: boolean;
}

export function HistoryScreen({
  route: { params: noteKey },
}: ScreenProps<'History'>): ReactElement {
  const { goBack, navigateTo } = useAppNavigation();
  const { isSplitView } = useWindowLayout();
  const now = useNow();
  const { formatRelativeDay } = useDateFormatter();
  const module = useModules().find(({ id }) => id === noteKey.moduleId);
  const week = useWeeks().find(({ id }) => id === noteKey.weekId);
  const header = module && week && { module, weekTitle: formatWeekTitle(week) };
  const rows = useDatabaseQuery(noteHistoryQuery, noteKey);
  const typography = useDatabaseQuery(noteTypographyQuery, noteKey);
  const rowsByDay = groupByKey(rows ?? [], ({ version }) =>
    formatRelativeDay(version.savedAt, now),
  );
  const [selectedVersionId, setSelectedVersionId] = useState<number | null>(null);
  const selectedRow = isSplitView
    ? (rows?.find(({ version }) => version.id === selectedVersionId) ?? rows?.[0])
    : undefined;

  function getVersionParams({ version, isCurrent }: HistoryRow): RouteParams['NoteVersion'] {
    return { versionId: version.id, isCurrent, header, typography };
  }

  function openVersion(row: HistoryRow): void {
    if (isSplitView) setSelectedVersionId(row.version.id);
    else navigateTo('NoteVersion', getVersionParams(row));
  }

  const list = (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader
        title="History"
        overline={joinDetails([module && getModuleShortName(module), header?.weekTitle])}
      />
      {[...rowsByDay].map(([day, dayRows]) => (
        <Section key={day} title={day}>
          <ListGroup>
            {dayRows.map((row) => (
              <VersionRow
                key={row.version.id}
                {...row}
                isSelected={row === selectedRow}
                onPress={() => openVersion(row)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      {rowsByDay.size > 0 && (
        <Footnote>
          The latest {MAX_VERSION_COUNT} versions are kept. Restoring one keeps your current text
          here too.
        </Footnote>
      )}
      {rows?.length === 0 && (
        <EmptyState
          icons={[FileTextIcon, HistoryIcon, UndoIcon]}
          title="No versions yet"
          message="One is kept each time you leave this note, and every five minutes while you write."
          action={{ label: 'Back to note', onPress: goBack }}
        />
      )}
    </ScrollScreen>
  );

  return (
    <ListDetailLayout
      visiblePane={selectedRow ? 'both' : 'list'}
      list={list}
      detail={
        selectedRow && <NoteVersionScreen route={{ params: getVersionParams(selectedRow) }} />
      }
    />
  );
}
