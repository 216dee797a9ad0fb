export function buildTodo(overrides = {}) {
  return {
    id: 'todo-1',
    title: 'Essay',
    type: 'task',
    details: '',
    url: null,
    platformName: null,
    isCancelled: false,
    seriesId: null,
    repeatRule: null,
    dueDate: null,
    dueAt: null,
    moduleId: null,
    examId: null,
    noteId: null,
    examStartsAt: null,
    completedAt: null,
    ...overrides,
  };
}

export function buildTodoListItem(overrides = {}) {
  return buildTodo({ kind: 'todo', description: 'Task', module: null, planId: null, ...overrides });
}
