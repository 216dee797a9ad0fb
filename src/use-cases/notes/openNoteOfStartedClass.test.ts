import { findNoteKey, seedTimetable } from '@dev/scenarios/midTerm';
import { createTestContext } from '@test/support/createTestContext';

import { openNoteOfStartedClass } from './openNoteOfStartedClass';

const PREVIOUS_EVENING = new Date('2027-02-02T20:00');

let context;
let request;

const getRequest = () => context.noteSessions.store.getState().request;

// The ECON201 class starts at 10:00.
beforeEach(async () => {
  context = await createTestContext();
  await seedTimetable(context);
  context.services.clock.setCurrentTime(new Date('2027-02-03T10:02'));
  await context.noteSessions.open(await findNoteKey(context, 'LAW204'));
  request = getRequest();
});

it('opens the note of a class that started in the background', async () => {
  await openNoteOfStartedClass(context, { takenAt: PREVIOUS_EVENING, request });

  expect(getRequest().noteKey).toEqual(await findNoteKey(context, 'ECON201'));
});

it.each([
  ['after a short app switch', '2027-02-03T09:59', '2027-02-03T10:02'],
  ['that was left open during the same class', '2027-02-03T10:05', '2027-02-03T10:40'],
  ['outside a class', '2027-02-02T20:00', '2027-02-03T07:00'],
])('keeps the note %s', async (_description, backgroundTime, foregroundTime) => {
  context.services.clock.setCurrentTime(new Date(foregroundTime));

  await openNoteOfStartedClass(context, { takenAt: new Date(backgroundTime), request });

  expect(getRequest()).toBe(request);
});

it('keeps a note that was opened after the snapshot', async () => {
  const noteKey = await findNoteKey(context, 'STAT210');
  await context.noteSessions.open(noteKey);

  await openNoteOfStartedClass(context, { takenAt: PREVIOUS_EVENING, request });

  expect(getRequest().noteKey).toEqual(noteKey);
});
