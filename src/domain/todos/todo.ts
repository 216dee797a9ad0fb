export const TODO_TYPES = ['task', 'assignment', 'reading', 'revision'] as const;
export type TodoType = (typeof TODO_TYPES)[number];
