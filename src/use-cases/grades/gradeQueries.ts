import { getCalendarProfile } from '@/database/calendarProfiles';
import { defineQuery } from '@/database/defineQuery';
import {
  getCreditsByModuleId,
  GRADE_TABLES,
  listGradeItems,
  listGradeSources,
} from '@/database/grades';
import { listModules } from '@/database/modules';
import { listModuleTerms } from '@/database/moduleTerms';
import { calendarProfiles, terms } from '@/database/schema/calendar';
import { moduleTerms } from '@/database/schema/modules';
import { listTerms } from '@/database/terms';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import type { EditableGradeItem } from '@/domain/grades/gradeItem';
import { getModuleResult } from '@/domain/grades/moduleResult';
import { groupModulesByYear } from '@/domain/grades/yearResult';

import type { AppContext } from '../AppContext';

export const moduleGradesQuery = defineQuery(
  GRADE_TABLES,
  async ({ database }, moduleId: string) => {
    const items = await listGradeItems(database, moduleId);
    const credits = (await getCreditsByModuleId(database)).get(moduleId) ?? null;
    return { items, credits, result: getModuleResult(items) };
  },
);

/** The module's assignments, series and exams that have no weight. */
export const gradeSourcesQuery = defineQuery(
  GRADE_TABLES,
  async ({ database }, moduleId: string) => {
    const sources = await listGradeSources(database, await listGradeItems(database));
    return sources.filter((source) => source.moduleId === moduleId);
  },
);

/** The item that holds the grade of the to-do or exam `id`. Undefined if it cannot have one. */
export const linkedGradeItemQuery = defineQuery(
  GRADE_TABLES,
  async ({ database }, id: string): Promise<EditableGradeItem | undefined> => {
    const items = await listGradeItems(database);
    return [...items, ...(await listGradeSources(database, items))].find(
      ({ sourceId, parts }) =>
        sourceId === id || parts.some(({ occurrenceId }) => occurrenceId === id),
    );
  },
);

export const gradedYearsQuery = defineQuery(
  [...GRADE_TABLES, calendarProfiles, terms, moduleTerms],
  async ({ database, services }: AppContext) => {
    const items = await listGradeItems(database);
    const creditsById = await getCreditsByModuleId(database);
    const modules = (await listModules(database)).map((module) => ({
      ...module,
      credits: creditsById.get(module.id) ?? null,
      result: getModuleResult(items.filter(({ moduleId }) => moduleId === module.id)),
    }));
    return groupModulesByYear(modules, {
      profile: await getCalendarProfile(database),
      terms: await listTerms(database),
      moduleTerms: await listModuleTerms(database),
      today: toCalendarDate(services.clock.getCurrentTime()),
    });
  },
);
