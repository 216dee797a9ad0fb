import { TODO_TYPE_LABELS, TODO_TYPES } from '@/domain/todos/todo';

export const TODO_TYPE_OPTIONS = TODO_TYPES.map((type) => ({
  value: type,
  label: TODO_TYPE_LABELS[type],
}));
