import { useState } from 'react';

import { changesSeriesRule } from '@/domain/todos/seriesSchedule';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/hooks/useAction';
import type { AppContext } from '@/use-cases/AppContext';
import { editTodoAndLater } from '@/use-cases/todos/editSeries';
import { addTodo, editTodo } from '@/use-cases/todos/editTodos';
import type { TodoEditorData } from '@/use-cases/todos/todoEditorQuery';

import type { SeriesScope } from './SeriesScopeSheet';
import { type TodoDefaults, type TodoEditsState, type TodoForm, useTodoForm } from './useTodoForm';

export interface TodoEditor {
  data: TodoEditorData;
  form: TodoForm;
  errorMessage: string | null;
  /** Set while the student must choose which occurrences change. */
  scopeQuestion: { onSelect: (scope: SeriesScope) => void; onClose: () => void } | null;
  /** Asks for the scope if necessary, saves, and then calls `runNextAction`. */
  submitForm: (runNextAction?: () => void) => void;
}

interface TodoEditorOptions {
  defaults?: TodoDefaults;
  /** Closes the editor. Without it, the form stays open and shows what was stored. */
  onSaved?: (todoId: string) => void;
}

export function useTodoEditor(
  data: TodoEditorData,
  editsState: TodoEditsState,
  { defaults = {}, onSaved }: TodoEditorOptions = {},
): TodoEditor {
  const { todo } = data;
  const form = useTodoForm(data, editsState, defaults);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [scopeRequest, setScopeRequest] = useState<{ runNextAction?: () => void } | null>(null);
  const hasNewRule = todo !== null && changesSeriesRule(todo, form.input);

  async function saveForm(context: AppContext, scope?: SeriesScope): Promise<string> {
    if (!todo) return addTodo(context, form.input, defaults);
    if (hasNewRule || scope === 'later') await editTodoAndLater(context, todo.id, form.input);
    else if (form.hasChanges) await editTodo(context, todo.id, form.input);
    return todo.id;
  }

  const submitAction = useAction(
    async (context, runNextAction?: () => void, scope?: SeriesScope) => {
      setErrorMessage(null);
      const todoId = await saveForm(context, scope);
      if (onSaved) onSaved(todoId);
      else form.clearEdits();
      runNextAction?.();
    },
    { onError: (error) => setErrorMessage(getUserMessage(error)) },
  );

  function submitForm(runNextAction?: () => void): void {
    if (submitAction.isPending) return;
    if (todo?.repeatRule && form.hasChanges && !hasNewRule) setScopeRequest({ runNextAction });
    else submitAction.run(runNextAction);
  }

  function setText(text: string): void {
    setErrorMessage(null);
    form.setText(text);
  }

  return {
    data,
    form: { ...form, setText },
    errorMessage,
    scopeQuestion: scopeRequest && {
      onSelect: (scope) => submitAction.run(scopeRequest.runNextAction, scope),
      onClose: () => setScopeRequest(null),
    },
    submitForm,
  };
}
