import PercentIcon from 'lucide-react-native/icons/percent';
import { type ReactElement, useState } from 'react';

import { formatAverage, formatScore } from '@/domain/grades/formatGrades';
import type { Module } from '@/domain/modules/module';
import { formatWeight, joinDetails } from '@/domain/text/formatText';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ToneName } from '@/theme/colors';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { linkedGradeItemQuery, moduleGradesQuery } from '@/use-cases/grades/gradeQueries';

import { GradeItemSheet } from './GradeItemSheet';
import { useGradeScale } from './useGradeScale';

/** Shows the module's result so far, and opens its grades. */
export function ModuleGradesRow({ module }: { module: Module }): ReactElement {
  const average = useDatabaseQuery(moduleGradesQuery, module.id)?.result.average ?? null;
  const scale = useGradeScale();
  const { navigateTo } = useAppNavigation();
  return (
    <ListRow
      icon={PercentIcon}
      tone={module.color}
      title="Marks"
      value={average === null ? undefined : formatAverage(average, scale)}
      onPress={() => navigateTo('Grades', { moduleId: module.id })}
    />
  );
}

interface LinkedGradeRowProps {
  /** The id of a to-do or an exam. */
  id: string;
  /** Gives the row an icon. A row in a form has none. */
  tone?: ToneName;
}

/** Shows and edits a weight and a grade. Renders nothing for a to-do that cannot have them. */
export function LinkedGradeRow({ id, tone }: LinkedGradeRowProps): ReactElement | null {
  const item = useDatabaseQuery(linkedGradeItemQuery, id);
  const [isEditing, setIsEditing] = useState(false);
  if (!item) return null;

  const { weight, parts } = item;
  const part = parts.find(({ occurrenceId }) => occurrenceId === null || occurrenceId === id);
  const summary = joinDetails([
    weight !== undefined && `Worth ${formatWeight(weight / parts.length)}`,
    part?.score && `got ${formatScore(part.score)}`,
  ]);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={tone && PercentIcon}
          tone={tone}
          title={weight === undefined ? 'Weight and mark' : 'Mark'}
          value={summary}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && (
        <GradeItemSheet
          item={item}
          occurrenceId={part?.occurrenceId}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
