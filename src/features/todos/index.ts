import type { TodoFilter } from '@/domain/todos/groupTodos';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { CompletedTodosScreen } from './CompletedTodosScreen';
import { TodosScreen } from './TodosScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    CompletedTodos: TodoFilter;
  }
}

export { TodoEditorSheet } from './editor/TodoEditorSheet';
export { TodoList } from './list/TodoList';
export { DueTodosSection, ExamTodosSection, ModuleTodosSection } from './TodoSections';
export { useMatchingTodos } from './useMatchingTodos';
export { useNoteTodoTags } from './useNoteTodoTags';

export const todosFeature: FeatureDefinition = {
  tabScreens: { Todos: TodosScreen },
  browsingScreens: { CompletedTodos: CompletedTodosScreen },
};
