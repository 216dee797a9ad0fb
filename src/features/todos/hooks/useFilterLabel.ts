import { joinDetails } from '@/domain/text/formatText';
import type { TodoFilter } from '@/domain/todos/groupTodos';
import { TODO_TYPE_LABELS } from '@/domain/todos/todo';
import { useModules } from '@/hooks/CoreDataProvider';

/** Returns, for example, "LAW204 · Reading", or an empty string when nothing is filtered. */
export function useFilterLabel({ moduleId, type }: TodoFilter): string {
  const module = useModules().find(({ id }) => id === moduleId);
  return joinDetails([module?.title, type && TODO_TYPE_LABELS[type]]);
}
