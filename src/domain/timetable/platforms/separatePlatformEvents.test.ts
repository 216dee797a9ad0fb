import { buildCalendarEvent, buildEventSeries } from '@test/support/buildCalendarEvents';

import { detectPlatformDeadlines, separatePlatformEvents } from './separatePlatformEvents';
import { runToCompletion } from '../../computation';

/** Returns events of zero duration on consecutive days from 1 February 2027. */
function buildInstants(entries) {
  return entries.map((fields, index) => {
    const startsAt = new Date(2027, 1, 1 + index, 17);
    return buildCalendarEvent({ startsAt, endsAt: startsAt, ...fields });
  });
}

function listDeadlines(entries) {
  return runToCompletion(separatePlatformEvents(buildInstants(entries))).platformDeadlines;
}

function buildMoodleEntries(...titles) {
  return titles.map((title, index) => ({
    id: `${index}@vle.example.edu`,
    title,
    notes: 'Categories: AB101',
  }));
}

describe('Moodle', () => {
  it.each([
    ['Test 1 opens', 'Test 1 closes'],
    ['Test 1 is due to be graded', 'Test 1: is due / AB101 - Algebra'],
    ['Test 1 beginnt', 'Test 1 ist fällig.'],
    ['Test 1 s’ouvre', 'Test 1 doit être rendu'],
    ['Se abre Test 1', 'Vencimiento de Test 1'],
    ["Abre 'Test 1'", "Fecha 'Test 1'"],
    ['Test 1 - должно быть оценено', 'Test 1 - надо сдать'],
    ['Test 1 avautuu', 'Test 1 sulkeutuu'],
    ['Test 1 開始', 'Test 1の提出期限'],
  ])('reads "%s" and "%s" as one deadline', (opening, closing) => {
    expect(listDeadlines(buildMoodleEntries(opening, closing))).toMatchObject([
      { title: 'Test 1', module: { title: 'AB101' }, startsAt: new Date(2027, 1, 2, 17) },
    ]);
  });

  it.each([
    ['a suffix', '* yn agor', '* yn cau'],
    ['a prefix', 'Otvara se *', 'Zatvara se *'],
    ['several words', '* pradeda veikti', '* uždaromas'],
    ['no spaces', '*เปิด', '*สิ้นสุดลง'],
    ['only its closing known', '* gaat open', '* sluit'],
  ])('pairs the openings of unknown wording with %s', (_, opening, closing) => {
    const titles = ['Quiz 1', 'Final'].flatMap((name) =>
      [opening, closing].map((template) => template.replace('*', name)),
    );

    const deadlines = runToCompletion(
      detectPlatformDeadlines(buildInstants(buildMoodleEntries(...titles))),
    );

    expect(deadlines.map(({ startsAt }) => startsAt.getDate())).toEqual([2, 4]);
  });

  it('omits an opening in an unknown language whose closing is outside the feed', () => {
    const titles = ['Cwis 1 agor', 'Cwis 1 cau', 'Cwis 2 agor', 'Cwis 2 cau', 'Cwis 3 agor'];

    const deadlines = listDeadlines(buildMoodleEntries(...titles));

    expect(deadlines.map(({ title }) => title)).toEqual(['Cwis 1 cau', 'Cwis 2 cau']);
  });

  it.each([
    ['Cwis 1 cau', 'Prawf 1 cau', 'Cwis 2 cau', 'Prawf 2 cau'],
    ['Tasg 1 drafft cau', 'Tasg 1 terfynol cau', 'Tasg 2 drafft cau', 'Tasg 2 terfynol cau'],
    ['Tasg 1 a', 'Tasg 1 b', 'Tasg 2 a', 'Tasg 2 b'],
  ])('does not pair "%s" with "%s"', (...titles) => {
    expect(listDeadlines(buildMoodleEntries(...titles))).toHaveLength(4);
  });

  it('replaces a deadline with its extension', () => {
    const [original, extension] = buildMoodleEntries('Essay is due', 'Essay is due (extension)');

    expect(listDeadlines([original, { ...extension, notes: '' }])).toMatchObject([
      { itemId: original.id, module: { title: 'AB101' }, startsAt: new Date(2027, 1, 2, 17) },
    ]);
  });
});

describe('Canvas', () => {
  it('gives an extension the identity of its assignment', () => {
    const extension = {
      id: 'event-assignment-override-9',
      title: 'Essay (draft) (1 student) [AB101]',
      url: 'https://canvas.example.edu/calendar?include_contexts=course_1&month=02#assignment_5',
    };

    expect(listDeadlines([extension])).toMatchObject([
      { itemId: 'event-assignment-5', title: 'Essay (draft)' },
    ]);
  });

  it.each([
    ['Office hours [AB101]', 0],
    ['Lecture [AB101]', 8],
  ])('leaves the weekly "%s" %i times in the timetable', (title, expected) => {
    const events = buildEventSeries({ id: 'event-calendar-event-1', title });

    expect(runToCompletion(separatePlatformEvents(events)).timetableEvents).toHaveLength(expected);
  });
});

it('uses the end of availability in Brightspace only where nothing is due', () => {
  const titles = [
    'Lab - Available',
    'Lab - Due',
    'Lab - Availability Ends',
    'Quiz - Availability Ends',
  ];

  const deadlines = listDeadlines(titles.map((title) => ({ title, location: 'Algebra' })));

  expect(deadlines.map(({ eventId }) => eventId)).toEqual([
    'Lab - Due',
    'Quiz - Availability Ends',
  ]);
});

it('needs no keyword in a Blackboard item', () => {
  const item = { id: '_blackboard.platform.gradebook2.GradableItem-_1_1', title: 'Poster' };

  expect(listDeadlines([item])).toMatchObject([
    { platform: 'blackboard', title: 'Poster', module: null },
  ]);
});

it('keeps a timetable that has brackets and no end times', () => {
  const events = buildEventSeries(buildInstants([{ title: 'Algebra [Lecture]' }])[0]);

  expect(runToCompletion(separatePlatformEvents(events)).timetableEvents).toEqual(events);
});

it('finds deadlines by shape in a declared calendar without ids', () => {
  const events = [...buildInstants([{ title: 'Poster' }]), buildCalendarEvent('Algebra Lecture')];

  expect(runToCompletion(detectPlatformDeadlines(events))).toMatchObject([{ title: 'Poster' }]);
});
