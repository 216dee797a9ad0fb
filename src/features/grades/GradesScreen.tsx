import { type ReactElement, useState } from 'react';

import { GradeItemSheet } from '@/components/grades/GradeItemSheet';
import { createManualItem, type EditableGradeItem } from '@/domain/grades/gradeItem';
import { formatCount, joinDetails, preventDetailBreaks } from '@/domain/text/formatText';
import { useModules } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { LoadingState } from '@/ui/LoadingState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { TopBar } from '@/ui/TopBar';
import { gradeSourcesQuery, moduleGradesQuery } from '@/use-cases/grades/gradeQueries';

import { GradeItemList } from './components/GradeItemList';
import { GradesEmptyState } from './components/GradesEmptyState';
import { GradesMenuButton } from './components/GradesMenuButton';
import { GradeSourceSheet } from './components/GradeSourceSheet';
import { ModuleSummary } from './components/ModuleSummary';

export function GradesScreen({ route }: ScreenProps<'Grades'>): ReactElement {
  const { moduleId } = route.params;
  const { navigateTo } = useAppNavigation();
  const module = useModules().find(({ id }) => id === moduleId);
  const grades = useDatabaseQuery(moduleGradesQuery, moduleId);
  const sources = useDatabaseQuery(gradeSourcesQuery, moduleId);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [editedItem, setEditedItem] = useState<EditableGradeItem | null>(null);

  if (!module || !grades || !sources) {
    return (
      <ScrollScreen topBar={<TopBar />}>
        {module ? (
          <LoadingState label="Loading marks…" />
        ) : (
          <GradesEmptyState
            title="This module has gone"
            message="Its marks went with it when it was merged or deleted."
          />
        )}
      </ScrollScreen>
    );
  }

  function addItem(): void {
    if (sources?.length) setIsChoosingSource(true);
    else setEditedItem(createManualItem(moduleId));
  }

  const { items, credits, result } = grades;
  return (
    <ScrollScreen
      topBar={
        <TopBar>
          <GradesMenuButton module={{ ...module, credits }} />
        </TopBar>
      }
    >
      <ScreenHeader
        title="Marks"
        overline={joinDetails([
          module.title,
          credits !== null && preventDetailBreaks(formatCount(credits, 'credit')),
        ])}
      />
      {items.length === 0 ? (
        <GradesEmptyState
          title="No marks yet"
          message="Add what counts towards this module to see where you stand and what you need."
          action={{ label: 'Add an assessment', onPress: addItem }}
        />
      ) : (
        <>
          <ModuleSummary items={items} result={result} tone={module.color} />
          <Section
            title="Assessments"
            action={{ label: 'Add', accessibilityLabel: 'Add an assessment', onPress: addItem }}
          >
            <GradeItemList items={items} onSelect={setEditedItem} />
          </Section>
          <ListGroup>
            <ListRow title="Year overview" onPress={() => navigateTo('YearGrades')} />
          </ListGroup>
        </>
      )}
      {isChoosingSource && (
        <GradeSourceSheet
          sources={sources}
          onSelect={(source) => {
            setIsChoosingSource(false);
            setEditedItem(source ?? createManualItem(moduleId));
          }}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
      {editedItem && <GradeItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </ScrollScreen>
  );
}
