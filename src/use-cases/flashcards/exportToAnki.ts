import { listWeeks } from '@/database/weeks';
import { formatWeekTitle } from '@/domain/calendar/week';
import { serializeAnkiFile } from '@/domain/flashcards/ankiExport';
import { getModuleShortName, type Module } from '@/domain/modules/module';
import { sanitizeFileName } from '@/domain/text/fileText';

import type { AppContext } from '../AppContext';
import { loadModuleFlashcards } from './loadFlashcardDetails';
import { runInTimeSlices } from '../runInTimeSlices';

/** Opens the system share sheet with the module's flashcards, tagged by module, week and heading. */
export async function exportToAnki(context: AppContext, module: Module): Promise<void> {
  const { fileStorage, share } = context.services;
  await context.noteSessions.flush();
  const weeks = await listWeeks(context.database);
  const weekTitles = new Map(weeks.map((week) => [week.startDate, formatWeekTitle(week)]));
  const flashcards = (await loadModuleFlashcards(context, module.id)).map(
    ({ id, content, weekStartDate, heading }) => {
      const tags = [getModuleShortName(module), weekTitles.get(weekStartDate), heading];
      return { id, content, tags: tags.flatMap((tag) => tag ?? []) };
    },
  );
  const path = fileStorage.createTemporaryPath(
    `${sanitizeFileName(`${module.title} flashcards`)}.txt`,
  );
  await fileStorage.writeFile(
    path,
    await runInTimeSlices(serializeAnkiFile(flashcards, module.title)),
  );
  await share.sendFile(path, 'text/plain');
}
