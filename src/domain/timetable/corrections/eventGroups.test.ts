import { buildEventSeries, buildWeeklyTimetable } from '@test/support/buildCalendarEvents';

import { groupEntries } from './eventGroups';
import { listEntries } from './timetableEntry';
import { detectTimetable } from '../detection/detectTimetable';

const TOPICS = ['Rings', 'Fields', 'Ideals', 'Lattices', 'Matrices', 'Tensors'];
const TOPIC_EVENTS = buildEventSeries('', TOPICS.length).map((event, index) => ({
  ...event,
  title: `AB1001 Algebra - Lecture - ${TOPICS[index]}`,
}));

function groupEvents(events, corrections = new Map()) {
  return groupEntries(listEntries(detectTimetable(events)), corrections);
}

describe('groupEntries', () => {
  it('separates the tutorial groups of one module', () => {
    const titles = ['AB1001 Tutorial Group 1', 'AB1001 Tutorial Group 2'];

    expect(groupEvents(buildWeeklyTimetable(titles)).map(({ label }) => label)).toEqual(titles);
  });

  it('joins classes whose titles differ only in their room', () => {
    const events = buildWeeklyTimetable(
      ['B12', 'C4'].map((location) => ({ title: `AB1001 Lab, ${location}`, location })),
    );

    expect(groupEvents(events)).toHaveLength(1);
  });

  it('joins classes that each have their own topic', () => {
    expect(groupEvents(TOPIC_EVENTS)).toMatchObject([{ label: 'Algebra · Lecture' }]);
  });

  it('still corrects the last topics of a feed that drops past events', () => {
    const [{ key }] = groupEvents(TOPIC_EVENTS);
    const corrections = new Map([[key, { role: 'ignored', module: null }]]);

    expect(groupEvents(TOPIC_EVENTS.slice(-2), corrections)).toMatchObject([{ role: 'ignored' }]);
  });
});
