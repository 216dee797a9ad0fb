import PercentIcon from 'lucide-react-native/icons/percent';
import { type ReactElement, useState } from 'react';

import { hasGradeItemsQuery } from '@/database/grades';
import { formatScore } from '@/domain/grades/formatGrades';
import { isGradeExpected } from '@/domain/grades/gradeInput';
import { formatWeight, joinDetails } from '@/domain/text/formatText';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ToneName } from '@/theme/colors';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useToday } from '@/ui/TimeProvider';
import { linkedGradeItemQuery } from '@/use-cases/grades/gradeQueries';

import { GradeItemSheet } from './GradeItemSheet';

interface LinkedGradeRowProps {
  /** The id of a to-do or an exam. */
  id: string;
  /** Gives the row an icon. A row in a form has none. */
  tone?: ToneName;
}

/**
 * Shows and edits a weight and a grade. Renders nothing for a to-do that cannot have them. A student
 * who has recorded none sees it only where a grade is expected.
 */
export function LinkedGradeRow({ id, tone }: LinkedGradeRowProps): ReactElement | null {
  const item = useDatabaseQuery(linkedGradeItemQuery, id);
  const hasGradeItems = useDatabaseQuery(hasGradeItemsQuery);
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  if (!item || !(hasGradeItems || isGradeExpected(item, today))) return null;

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
