import { listCachedClasses, listClassesBetween } from '@/database/classes';
import { getImportedAssessments } from '@/database/importedAssessments';
import { listTerms } from '@/database/terms';
import { MAX_ICS_BYTE_COUNT } from '@/domain/timetable/ics/parseIcsCalendar';
import { buildIcsEvent, buildIcsText } from '@test/support/buildIcsText';
import { createTestContext } from '@test/support/createTestContext';
import {
  buildEconomicsEvents,
  buildWeeklyEvents,
  createTimetableContext,
  listModuleCodes,
  selectAllChanges,
  syncEvents,
} from '@test/support/timetableFixtures';

import { completeSetup } from './completeSetup';
import { createDraftFromTimetable, getCalendarChoices, readFileTimetable } from './readTimetable';
import { confirmTimetableOffer, importTimetableFile } from './syncTimetable';

const LECTURES = { title: 'MATH101 Algebra Lecture', date: '20261005', count: 10, room: 'Room 2' };
const SEMINARS = { title: 'PHIL220 Ethics Seminar', date: '20261006', count: 10, room: 'Room 3' };

function pickIcsFile({ services }, seriesList) {
  const events = seriesList.map(({ title, date, count, room }) =>
    buildIcsEvent(
      `UID:${date}`,
      `SUMMARY:${title}`,
      `LOCATION:${room}`,
      `DTSTART:${date}T100000`,
      `DTEND:${date}T110000`,
      `RRULE:FREQ=WEEKLY;COUNT=${count}`,
    ),
  );
  const content = buildIcsText(...events);
  return services.fileStorage.addPickedFile({ fileName: 'timetable.ics', content });
}

async function createFileDraft(context, seriesList = [LECTURES]) {
  return createDraftFromTimetable(
    context,
    await readFileTimetable(context, pickIcsFile(context, seriesList)),
  );
}

let context;
beforeEach(async () => {
  context = await createTestContext({ now: new Date(2026, 9, 28) });
});

describe('getCalendarChoices', () => {
  it('preselects the calendar with classes', async () => {
    const { calendar } = context.services;
    calendar.permissionStatus = 'granted';
    calendar.setCalendar(
      { id: 'home', title: 'Home' },
      buildWeeklyEvents('Gym', '2026-09-01T18:00', 30),
    );
    calendar.setCalendar({ id: 'empty', title: 'Old timetable' }, []);
    calendar.setCalendar({ id: 'feed', title: 'Feed' }, buildEconomicsEvents());

    const { defaultIds } = await getCalendarChoices(context);

    expect(defaultIds).toEqual(['feed']);
  });
});

describe('readFileTimetable', () => {
  it('reads a file at the size limit', async () => {
    const file = { ...pickIcsFile(context, [LECTURES]), byteCount: MAX_ICS_BYTE_COUNT };

    expect((await readFileTimetable(context, file)).events).toHaveLength(10);
  });

  it('refuses a file past the size limit', async () => {
    const file = { ...pickIcsFile(context, [LECTURES]), byteCount: MAX_ICS_BYTE_COUNT + 1 };

    await expect(readFileTimetable(context, file)).rejects.toMatchObject({
      userMessage: expect.stringContaining('20 MB'),
    });
  });
});

describe('completeSetup', () => {
  it('stores the draft once when it is called twice', async () => {
    const draft = await createFileDraft(context);

    await Promise.all([completeSetup(context, draft), completeSetup(context, draft)]);

    expect(await listModuleCodes(context)).toEqual(['MATH101']);
  });

  it('stores nothing when a statement fails partway', async () => {
    const draft = await createFileDraft(context);
    context.services.sqlDriver.failures.inject('statement', { skipCount: 20, failureCount: 1 });

    await expect(completeSetup(context, draft)).rejects.toThrow('Failed query');

    expect(await listTerms(context.database)).toEqual([]);
  });

  it('lets a module that was unselected in a file be added later with its classes', async () => {
    const draft = await createFileDraft(context, [LECTURES, SEMINARS]);
    const [algebra, ethics] = draft.modules;
    await completeSetup(context, {
      ...draft,
      modules: [algebra, { ...ethics, isSelected: false }],
    });
    const { offer } = await syncEvents(context);

    await confirmTimetableOffer(context, selectAllChanges(offer.declined, true));

    expect(await listCachedClasses(context.database)).toHaveLength(20);
  });

  it('does not offer to undo an edit to a term of the draft', async () => {
    const draft = await createFileDraft(context);
    const term = { ...draft.terms[0], weekCount: 8, editScope: 'endDate' };

    await completeSetup(context, { ...draft, terms: [term] });

    expect((await syncEvents(context)).offer.termChanges).toEqual([]);
  });

  it('keeps the exams of an imported file', async () => {
    const exam = { title: 'MATH101 Algebra Exam', date: '20270112', count: 1, room: 'Sports Hall' };

    await completeSetup(context, await createFileDraft(context, [LECTURES, exam]));

    expect((await getImportedAssessments(context.database)).exams).toMatchObject([
      { module: { code: 'MATH101' }, startsAt: new Date(2027, 0, 12, 10) },
    ]);
  });
});

describe('importTimetableFile', () => {
  it('replaces the classes of an earlier import', async () => {
    await completeSetup(context, await createFileDraft(context));

    await importTimetableFile(context, pickIcsFile(context, [{ ...LECTURES, room: 'Main Hall' }]));

    const rooms = (await listCachedClasses(context.database)).map(({ location }) => location);
    expect(rooms).toEqual(Array(10).fill('Main Hall'));
  });

  it('keeps the first term’s classes when the file holds only the second', async () => {
    await completeSetup(context, await createFileDraft(context));

    await importTimetableFile(context, pickIcsFile(context, [{ ...LECTURES, date: '20270111' }]));

    expect(await listCachedClasses(context.database)).toHaveLength(20);
  });

  it('hides the classes of a module that the file no longer has, once accepted', async () => {
    await completeSetup(context, await createFileDraft(context, [LECTURES, SEMINARS]));
    const offer = await importTimetableFile(context, pickIcsFile(context, [LECTURES]));

    await confirmTimetableOffer(context, offer);

    expect(
      await listClassesBetween(context.database, new Date(2026, 10, 2), new Date(2026, 10, 9)),
    ).toMatchObject([{ classType: 'Lecture' }]);
  });

  it('drops no module for a file that holds only a new one', async () => {
    await completeSetup(context, await createFileDraft(context));

    const offer = await importTimetableFile(context, pickIcsFile(context, [SEMINARS]));

    expect(offer.moduleTerms).toEqual([]);
  });

  it('reports a new module that it does not suggest', async () => {
    await completeSetup(context, await createFileDraft(context));
    const file = pickIcsFile(context, [{ ...SEMINARS, date: '20251007' }]);

    expect(await importTimetableFile(context, file)).toMatchObject({
      hasNewModules: true,
      modules: [{ isSuggested: false }],
    });
  });

  it('adds classes that survive a calendar sync', async () => {
    const calendarContext = await createTimetableContext();
    const offer = await importTimetableFile(
      calendarContext,
      pickIcsFile(calendarContext, [LECTURES]),
    );
    await confirmTimetableOffer(calendarContext, offer);

    await syncEvents(calendarContext);

    expect(await listCachedClasses(calendarContext.database)).toHaveLength(30);
  });
});
