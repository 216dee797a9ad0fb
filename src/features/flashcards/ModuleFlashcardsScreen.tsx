import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWeekTitle } from '@/domain/calendar/week';
import { groupByKey } from '@/domain/collections';
import {
  createModuleRange,
  type Flashcard,
  isInRange,
  removeUnusedBounds,
} from '@/domain/flashcards/flashcard';
import { useCurrentWeek, useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { SPACING } from '@/theme/layout';
import { Card } from '@/ui/Card';
import { MenuSheet } from '@/ui/MenuSheet';
import type { ScreenProps } from '@/ui/navigation/routes';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SectionedList } from '@/ui/SectionedList';
import { TopBar } from '@/ui/TopBar';
import { moduleFlashcardsQuery } from '@/use-cases/flashcards/loadFlashcardDetails';
import { rangeProgressQuery } from '@/use-cases/flashcards/progressQueries';

import { ExportFlashcardsButton } from './components/ExportFlashcardsButton';
import { NoFlashcardsScreen } from './components/FlashcardInstructions';
import { FlashcardRow } from './components/FlashcardRow';
import { KnownProgress } from './components/KnownProgress';
import { LoadingFlashcardsScreen } from './components/LoadingFlashcardsScreen';
import { StartReviewButton } from './components/StartReviewButton';
import { WeekRangeRows } from './components/WeekRangeRows';
import { useFlashcardActions } from './hooks/useFlashcardActions';

function EmptyModuleScreen({ moduleId }: { moduleId: string }): ReactElement {
  const currentWeek = useCurrentWeek();
  const { openNote } = useNoteNavigation();
  const action = currentWeek && {
    label: 'Open this week’s note',
    onPress: () => openNote({ moduleId, weekId: currentWeek.id }),
  };
  return <NoFlashcardsScreen action={action} />;
}

export function ModuleFlashcardsScreen({ route }: ScreenProps<'ModuleFlashcards'>): ReactElement {
  const { moduleId } = route.params;
  const module = useModules().find(({ id }) => id === moduleId);
  const allWeeks = useWeeks();
  const [selectedRange, setSelectedRange] = useState(() => createModuleRange(moduleId));
  const [menuFlashcard, setMenuFlashcard] = useState<Flashcard | null>(null);
  const { listMenuItems } = useFlashcardActions();
  const flashcards = useDatabaseQuery(moduleFlashcardsQuery, moduleId);
  // A selected week loses its flashcards if its note is moved or deleted.
  const range = removeUnusedBounds(selectedRange, flashcards ?? []);
  const progress = useDatabaseQuery(rangeProgressQuery, range, { shouldKeepPreviousData: true });
  if (!module) return <NoFlashcardsScreen />;
  if (!flashcards || !progress) return <LoadingFlashcardsScreen />;
  if (flashcards.length === 0) return <EmptyModuleScreen moduleId={moduleId} />;

  const flashcardsByWeek = groupByKey(flashcards, ({ weekStartDate }) => weekStartDate);
  const weeks = allWeeks.filter(({ startDate }) => flashcardsByWeek.has(startDate));
  const sections = weeks
    .map((week) => ({
      id: week.id,
      title: formatWeekTitle(week),
      items: flashcardsByWeek.get(week.startDate)?.filter((item) => isInRange(item, range)) ?? [],
    }))
    .filter(({ items }) => items.length > 0);

  return (
    <Screen footer={<StartReviewButton scope={range} />} hasFooterBorder>
      <TopBar>
        <ExportFlashcardsButton module={module} />
      </TopBar>
      <SectionedList
        sections={sections}
        header={
          <View style={styles.header}>
            <ScreenHeader title="Flashcards" overline={module.title} />
            <Card>
              <KnownProgress progress={progress} tone={module.color} />
            </Card>
            {weeks.length > 1 && (
              <WeekRangeRows weeks={weeks} range={range} onChange={setSelectedRange} />
            )}
          </View>
        }
        renderRow={(flashcard) => (
          <FlashcardRow flashcard={flashcard} onPress={() => setMenuFlashcard(flashcard)} />
        )}
      />
      {menuFlashcard && (
        <MenuSheet
          title="Flashcard"
          items={listMenuItems(menuFlashcard)}
          onClose={() => setMenuFlashcard(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
