import { type DrawingSummary, getDrawingSummary } from '@/database/drawingElements';
import { findModule } from '@/database/modules';
import { getNoteBodyById } from '@/database/noteBodies';
import { getNoteTypography, listModuleNotes } from '@/database/notes';
import { listWeeks } from '@/database/weeks';
import { formatWeekTitle, type Week } from '@/domain/calendar/week';
import { getAssetIds } from '@/domain/document/documentContent';
import { getModuleShortName, type Module } from '@/domain/modules/module';
import type { NoteSummary } from '@/domain/notes/note';
import type { LinkedNote } from '@/domain/share-link/noteLink';
import { findOmittedContent } from '@/domain/share-link/omittedContent';
import { joinFileName } from '@/domain/text/fileText';
import type { FontId } from '@/theme/appearance';

import type { AppContext } from '../AppContext';

export interface ExportedNote extends LinkedNote, DrawingSummary {
  id: string;
  /** Null inherits the app's font. */
  fontId: FontId | null;
}

export interface NoteExport {
  module: Module;
  /** Has no extension. */
  fileName: string;
  /** Earliest week first, without empty notes. */
  notes: ExportedNote[];
}

/** A whole module, or one of its notes if `weekId` is set. */
export interface ExportScope {
  moduleId: string;
  weekId?: string;
}

/** Returns each asset in the notes' bodies and drawings once. */
export function getExportedAssetIds(notes: readonly ExportedNote[]): string[] {
  const assetIds = notes.flatMap(({ body, drawingAssetIds }) => [
    ...getAssetIds(body),
    ...drawingAssetIds,
  ]);
  return [...new Set(assetIds)];
}

async function loadExportedNote(
  { database }: AppContext,
  note: NoteSummary,
  module: Module,
  week: Week,
): Promise<ExportedNote> {
  const body = await getNoteBodyById(database, note.id);
  const drawingSummary = await getDrawingSummary(database, note.id);
  return {
    id: note.id,
    header: { module, weekTitle: formatWeekTitle(week) },
    weekStartDate: week.startDate,
    body,
    fontId: (await getNoteTypography(database, note)).fontId,
    ...drawingSummary,
    omittedContent: findOmittedContent(body, drawingSummary.hasDrawing),
  };
}

/** Weeks without teaching share titles such as "Break", so their start date is appended. */
function formatUniqueWeekTitle(week: Week): string {
  return week.isTeaching ? formatWeekTitle(week) : `${formatWeekTitle(week)} ${week.startDate}`;
}

export async function loadNoteExport(
  context: AppContext,
  { moduleId, weekId }: ExportScope,
): Promise<NoteExport> {
  const { database } = context;
  await context.noteSessions.flush();
  const module = await findModule(database, moduleId);
  if (!module) throw new Error(`moduleId ${moduleId} matches no module`);

  const weeks = (await listWeeks(database)).filter(({ id }) => !weekId || id === weekId);
  const summaries = await listModuleNotes(database, moduleId);
  const notes = await Promise.all(
    summaries.flatMap((summary) => {
      const week = weeks.find(({ id }) => id === summary.weekId);
      return week ? loadExportedNote(context, summary, module, week) : [];
    }),
  );
  const suffix = weekId && weeks[0] ? formatUniqueWeekTitle(weeks[0]) : 'notes';
  return { module, notes, fileName: joinFileName(getModuleShortName(module), suffix) };
}
