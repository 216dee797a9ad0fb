import type { TodoFilter } from '@/domain/todos/groupTodos';
import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { CompletedTodosScreen } from './CompletedTodosScreen';
import { RemindersHost } from './RemindersHost';
import { SeriesHost } from './SeriesHost';
import { TodosScreen } from './TodosScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    CompletedTodos: TodoFilter;
  }
}

export const todosFeature: FeatureDefinition = {
  tabScreens: { Todos: TodosScreen },
  browsingScreens: { CompletedTodos: CompletedTodosScreen },
  hosts: [SeriesHost, RemindersHost],
};
