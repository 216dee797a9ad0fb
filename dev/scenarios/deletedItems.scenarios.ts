import { listOpenTodos } from '@/database/todos';
import { deleteModule } from '@/use-cases/modules/deleteModule';
import { deleteNote } from '@/use-cases/notes/deleteNote';
import { deleteTodo } from '@/use-cases/todos/editTodos';

import { findNoteKey, seedMidTerm } from './midTerm';
import { DEFAULT_TIME, type ScenarioMap } from './scenario';

export const scenarios: ScenarioMap = {
  'deleted-items': async (context) => {
    await seedMidTerm(context);
    context.services.clock.setCurrentTime(new Date(2027, 0, 26));
    await deleteModule(context, (await findNoteKey(context, 'PSY230')).moduleId);
    context.services.clock.setCurrentTime(DEFAULT_TIME);
    await deleteNote(context, await findNoteKey(context, 'LAW204'));
    for (const { id } of (await listOpenTodos(context.database)).slice(0, 2))
      await deleteTodo(context, id);
  },
};
