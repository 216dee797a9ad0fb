import CircleCheckIcon from 'lucide-react-native/icons/circle-check-big';
import { type ReactElement, useState } from 'react';

import type { Week } from '@/domain/calendar/week';
import { createDeadline, getDefaultDueDay } from '@/domain/todos/deadline';
import {
  filterTodoItems,
  getDueRange,
  getThisWeekEndDate,
  omitLaterOccurrences,
} from '@/domain/todos/groupTodos';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useWeeks } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useNow, useToday } from '@/ui/TimeProvider';
import {
  dueTodoItemsQuery,
  examTodoItemsQuery,
  activeTodoItemsQuery,
} from '@/use-cases/todos/loadTodoListItems';

import { TodoList } from './TodoList';
import { TodoEditorSheet } from '../todo-editor/TodoEditorSheet';
import type { TodoDefaults } from '../todo-editor/useTodoForm';

interface TodosSectionProps {
  title: string;
  emptyMessage: string;
  items: readonly TodoListItem[];
  defaults: TodoDefaults;
}

function TodosSection({ title, emptyMessage, items, defaults }: TodosSectionProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const addAction = {
    label: 'Add',
    accessibilityLabel: 'New to-do',
    onPress: () => setIsAdding(true),
  };

  return (
    <Section title={title} action={addAction}>
      <TodoList
        items={items}
        emptyRow={
          <ListRow
            icon={CircleCheckIcon}
            tone="green"
            title={emptyMessage}
            titleColor="secondaryText"
          />
        }
      />
      {isAdding && <TodoEditorSheet defaults={defaults} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

export function DueTodosSection({ week }: { week: Week }): ReactElement | null {
  const now = useNow();
  const range = getDueRange(week, useWeeks(), useToday());
  const items = useDatabaseQuery(dueTodoItemsQuery, range, {
    // The range changes at midnight. Unmounting then would close an editor with unsaved text.
    shouldKeepPreviousData: true,
  });
  if (!items) return null;

  return (
    <TodosSection
      title="Due this week"
      emptyMessage="Nothing due"
      items={items}
      defaults={createDeadline(getDefaultDueDay(week, now))}
    />
  );
}

/** Renders nothing while the student has no to-dos at all. */
export function ModuleTodosSection({ moduleId }: { moduleId: string }): ReactElement | null {
  const items = useDatabaseQuery(activeTodoItemsQuery);
  const thisWeekEndDate = getThisWeekEndDate(useWeeks(), useToday());
  if (!items?.length) return null;

  return (
    <TodosSection
      title="To-dos"
      emptyMessage="Nothing to do"
      items={omitLaterOccurrences(
        filterTodoItems(items, { moduleId, type: null }),
        thisWeekEndDate,
      )}
      defaults={{ moduleId }}
    />
  );
}

export function ExamTodosSection({ examId }: { examId: string }): ReactElement | null {
  const data = useDatabaseQuery(examTodoItemsQuery, examId, { shouldKeepPreviousData: true });
  if (!data?.exam) return null;

  return (
    <TodosSection
      title="Revision to-dos"
      emptyMessage="No revision added yet"
      items={data.items}
      defaults={{ type: 'revision', examId, moduleId: data.exam.module.id }}
    />
  );
}
