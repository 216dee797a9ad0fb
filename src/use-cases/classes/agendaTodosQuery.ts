import { defineQuery } from '@/database/defineQuery';
import { listTodosDueBetween, TODO_TABLES } from '@/database/todos';
import { addCalendarDays, toCalendarDate } from '@/domain/calendar/calendarDate';
import { AGENDA_DEADLINE_DAY_COUNT } from '@/domain/schedule/agenda';

import type { AppContext } from '../AppContext';

export const agendaTodosQuery = defineQuery(TODO_TABLES, ({ database, services }: AppContext) => {
  const today = toCalendarDate(services.clock.getCurrentTime());
  return listTodosDueBetween(database, today, addCalendarDays(today, AGENDA_DEADLINE_DAY_COUNT));
});
