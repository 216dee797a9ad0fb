import { sql } from 'drizzle-orm';

import { listCachedClasses } from '@/database/classes';
import { findNote, listDeletedNotes } from '@/database/notes';
import { drawingElements } from '@/database/schema/drawings';
import { exams } from '@/database/schema/exams';
import { todos } from '@/database/schema/todos';
import { getStoredText, insertDrawingRow, saveNoteText } from '@test/support/noteFixtures';
import {
  createTimetableContext,
  getNoteKey,
  listModuleCodes,
  syncEvents,
} from '@test/support/timetableFixtures';

import { deleteModule, restoreModule } from './deleteModule';
import { addModule } from './editModules';
import { mergeModules } from './mergeModules';
import { swapModules } from './swapModules';
import { deleteNote } from '../notes/deleteNote';

let context;
let economicsKey;
let lawKey;
beforeEach(async () => {
  context = await createTimetableContext();
  economicsKey = await getNoteKey(context, 'ECON201');
  lawKey = await getNoteKey(context, 'LAW204');
});

function mergeLawIntoEconomics() {
  return mergeModules(context, { sourceId: lawKey.moduleId, targetId: economicsKey.moduleId });
}

describe('addModule', () => {
  it('uses the next free color', async () => {
    expect((await addModule(context, { code: null, title: 'Spanish' })).color).toBe('orange');
  });
});

describe('swapModules', () => {
  it('exchanges the positions of two modules', async () => {
    await swapModules(context, lawKey.moduleId, economicsKey.moduleId);

    expect(await listModuleCodes(context)).toEqual(['LAW204', 'ECON201']);
  });
});

describe('deleteModule', () => {
  it('closes the module’s open note', async () => {
    await context.noteSessions.open(lawKey);

    await deleteModule(context, lawKey.moduleId);

    expect(context.noteSessions.store.getState().request).toBeNull();
  });

  it('keeps the module’s position for a restore', async () => {
    await deleteModule(context, economicsKey.moduleId);

    await restoreModule(context, economicsKey.moduleId);

    expect(await listModuleCodes(context)).toEqual(['ECON201', 'LAW204']);
  });
});

describe('restoring a module that was added again', () => {
  beforeEach(async () => {
    await saveNoteText(context, lawKey, 'Offer');
    await deleteModule(context, lawKey.moduleId);
    await addModule(context, { code: 'law 204', title: 'Contract' });
    await syncEvents(context);
    await saveNoteText(context, await getNoteKey(context, 'law 204'), 'Acceptance');

    await restoreModule(context, lawKey.moduleId);
  });

  it('leaves one module', async () => {
    expect(await listModuleCodes(context)).toEqual(['ECON201', 'LAW204']);
  });

  it('keeps the notes of both', async () => {
    expect(await getStoredText(context, lawKey)).toBe('Offer\nAcceptance');
  });

  it('stores each class once', async () => {
    expect(await listCachedClasses(context.database)).toHaveLength(20);
  });
});

describe('mergeModules', () => {
  it('appends a note of the same week', async () => {
    await saveNoteText(context, economicsKey, 'Elasticity');
    await saveNoteText(context, lawKey, 'Consideration');

    await mergeLawIntoEconomics();

    expect(await getStoredText(context, economicsKey)).toBe('Elasticity\nConsideration');
  });

  it('moves a note of a week in which the target has none', async () => {
    await saveNoteText(context, lawKey, 'Consideration');

    await mergeLawIntoEconomics();

    expect(await getStoredText(context, economicsKey)).toBe('Consideration');
  });

  it('keeps both drawings', async () => {
    await insertDrawingRow(context, economicsKey);
    await insertDrawingRow(context, lawKey);

    await mergeLawIntoEconomics();

    const { id: noteId } = await findNote(context.database, economicsKey);
    expect(await context.database.select().from(drawingElements)).toMatchObject([
      { noteId },
      { noteId },
    ]);
  });

  it('keeps a deleted note restorable', async () => {
    await saveNoteText(context, lawKey, 'Consideration');
    await deleteNote(context, lawKey);

    await mergeLawIntoEconomics();

    expect(await listDeletedNotes(context.database)).toMatchObject([economicsKey]);
  });

  it.each([
    ['to-dos', todos, { title: 'Essay', type: 'assignment', createdAt: new Date(2026, 9, 1) }],
    ['exams', exams, { format: 'essay', startsAt: new Date(2027, 0, 12) }],
  ])('moves %s', async (_, table, columns) => {
    await context.database
      .insert(table)
      .values({ id: 'row', moduleId: lawKey.moduleId, ...columns });

    await mergeLawIntoEconomics();

    expect(await context.database.select().from(table)).toMatchObject([
      { moduleId: economicsKey.moduleId },
    ]);
  });

  it('syncs the classes of both modules into the target', async () => {
    await mergeLawIntoEconomics();

    await syncEvents(context);

    const moduleIds = (await listCachedClasses(context.database)).map(({ moduleId }) => moduleId);
    expect(moduleIds).toEqual(Array(20).fill(economicsKey.moduleId));
  });

  it('rejects a merge of a module into itself', async () => {
    const { moduleId } = lawKey;

    await expect(mergeModules(context, { sourceId: moduleId, targetId: moduleId })).rejects.toThrow(
      'targetId',
    );
  });

  // A table that reassignModuleRows omits would lose its rows to the cascade.
  it('accounts for every table that refers to a module', async () => {
    const rows = await context.database.values(sql`
      select tables.name from sqlite_schema tables, pragma_foreign_key_list(tables.name) keys
      where keys."table" = 'modules' order by tables.name`);

    expect(rows.flat()).toEqual([
      'class_series',
      'classes',
      'exam_modules',
      'exams',
      'grade_items',
      'module_match_keys',
      'module_term_offers',
      'module_terms',
      'notes',
      'platform_courses',
      'todo_series',
      'todos',
    ]);
  });
});
