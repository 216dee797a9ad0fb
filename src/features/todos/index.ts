import type { TodoFilter } from '@/domain/todos/groupTodos';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { CompletedTodosScreen } from './CompletedTodosScreen';
import { RemindersHost } from './RemindersHost';
import { SeriesHost } from './SeriesHost';
import { TodoScreen } from './TodoScreen';
import { TodosScreen } from './TodosScreen';

export { TodoEditsProvider } from './hooks/todoEditsStore';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    CompletedTodos: TodoFilter;
    Todo: { todoId: string };
  }
}

export const todosFeature: FeatureDefinition = {
  tabScreens: { Todos: TodosScreen },
  browsingScreens: { CompletedTodos: CompletedTodosScreen, Todo: TodoScreen },
  hosts: [SeriesHost, RemindersHost],
};
