import { listWeeks } from '@/database/weeks';
import { findWeekContaining } from '@/domain/calendar/week';
import { CURRENT_WEEK_DATE, findNoteKey, seedNote, seedTimetable } from '@dev/scenarios/midTerm';
import { createTestContext } from '@test/support/createTestContext';

import { deleteNote } from './deleteNote';
import { findDefaultNote } from './findDefaultNote';

const ECONOMICS_CLASS_TIME = new Date('2027-02-03T10:24');
const WEEKEND_TIME = new Date('2027-02-06T12:00');

let context;
let week;

beforeEach(async () => {
  context = await createTestContext();
  await seedTimetable(context);
  context.services.clock.setCurrentTime(ECONOMICS_CLASS_TIME);
  week = findWeekContaining(await listWeeks(context.database), CURRENT_WEEK_DATE);
});

async function writeNote(moduleCode) {
  context.services.clock.advanceTime(1000);
  await seedNote(context, moduleCode, CURRENT_WEEK_DATE, 'Text');
  return findNoteKey(context, moduleCode);
}

it('prefers the last open note to the class in progress', async () => {
  const noteKey = await writeNote('LAW204');

  expect(await findDefaultNote(context, week, noteKey)).toEqual(noteKey);
});

it('prefers the class in progress to the latest note', async () => {
  await writeNote('LAW204');

  expect(await findDefaultNote(context, week, null)).toEqual(await findNoteKey(context, 'ECON201'));
});

it('skips a last open note that was deleted', async () => {
  const noteKey = await writeNote('LAW204');
  await deleteNote(context, noteKey);

  expect(await findDefaultNote(context, week, noteKey)).toEqual(
    await findNoteKey(context, 'ECON201'),
  );
});

it('returns the latest note outside a class', async () => {
  await writeNote('STAT210');
  const noteKey = await writeNote('LAW204');
  context.services.clock.setCurrentTime(WEEKEND_TIME);

  expect(await findDefaultNote(context, week, null)).toMatchObject(noteKey);
});

it('returns a blank note of the week if none is written', async () => {
  context.services.clock.setCurrentTime(WEEKEND_TIME);

  expect(await findDefaultNote(context, week, null)).toMatchObject({ weekId: week.id });
});
