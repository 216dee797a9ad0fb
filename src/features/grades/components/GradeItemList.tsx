import type { ReactElement } from 'react';

import { useDeleteGradeItem } from '@/components/grades/useDeleteGradeItem';
import { formatItemCaption, formatScores } from '@/domain/grades/formatGrades';
import { type GradeItem, listScores } from '@/domain/grades/gradeItem';
import { ListGroup } from '@/ui/ListGroup';
import { SwipeToDelete } from '@/ui/SwipeToDelete';
import { Text } from '@/ui/Text';
import { useDateFormatter } from '@/ui/TimeProvider';

import { ResultRow } from './ResultRow';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface GradeItemListProps {
  items: readonly GradeItem[];
  onSelect: (item: GradeItem) => void;
}

export function GradeItemList({ items, onSelect }: GradeItemListProps): ReactElement {
  const formatter = useDateFormatter();
  const deleteItem = useDeleteGradeItem();
  return (
    <ListGroup>
      {items.map((item) => {
        const scoreText = formatScores(listScores(item));
        const value = scoreText ?? (item.parts.length > 0 ? 'Add mark' : 'Edit');
        return (
          <SwipeToDelete key={item.id} onDelete={() => deleteItem(item.id)}>
            <ResultRow
              title={item.title}
              titleLineCount={3}
              subtitle={formatItemCaption(item, formatter)}
              value={value}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={() => deleteItem(item.id)}
              onPress={() => onSelect(item)}
            >
              <Text
                variant={scoreText ? 'headline' : 'section'}
                color={scoreText ? 'text' : 'accent'}
              >
                {value}
              </Text>
            </ResultRow>
          </SwipeToDelete>
        );
      })}
    </ListGroup>
  );
}
