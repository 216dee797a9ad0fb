import { buildEconomicsEvents, buildLawEvents } from '@test/support/timetableFixtures';

import { getCalendarCatalog } from './calendarCatalog';
import { recognizeUniversity } from './recognizeUniversity';

function recognizeId(evidence) {
  return (
    recognizeUniversity({ sourceTexts: [], events: [], regionCode: 'GB', ...evidence })?.id ?? null
  );
}

describe('recognizeUniversity', () => {
  it('recognizes every university by its own name', () => {
    const { universities } = getCalendarCatalog();

    const ids = universities.map(({ name }) => recognizeId({ sourceTexts: [`${name} timetable`] }));

    expect(ids).toEqual(universities.map(({ id }) => id));
  });

  it.each([
    ['UCL Timetable', 'ucl'],
    ['webcal://mytimetable.durham.ac.uk/ical?id=1', 'durham'],
    ['ab123@cam.ac.uk', 'cambridge'],
    ["KING'S COLLEGE LONDON", 'kcl'],
    ['Universitat Zurich', 'zurich'],
  ])('recognizes the source "%s"', (sourceText, expectedId) => {
    expect(recognizeId({ sourceTexts: [sourceText] })).toBe(expectedId);
  });

  it.each([
    'My Timetable',
    'Oxford Brookes University',
    'Manchester Metropolitan University',
    'City University of Hong Kong',
    'student@knox.ac.uk',
    'timetable.su.se.example.com',
    'NTU Timetable',
    'University of Leeds and University of York',
  ])('names no university for the source "%s" in Britain', (sourceText) => {
    expect(recognizeId({ sourceTexts: [sourceText] })).toBeNull();
  });

  it('accepts an abbreviation in the university’s own region', () => {
    expect(recognizeId({ sourceTexts: ['NTU Timetable'], regionCode: 'SG' })).toBe('ntu');
  });

  it('recognizes a domain that recurs in event notes', () => {
    const events = buildEconomicsEvents(10, { notes: 'Map: https://maps.bristol.ac.uk.' });

    expect(recognizeId({ events })).toBe('bristol');
  });

  it('ignores a university that one event mentions', () => {
    const guestLecture = buildEconomicsEvents(1, { notes: 'Speaker from Harvard University' });

    expect(recognizeId({ events: [...guestLecture, ...buildLawEvents()] })).toBeNull();
  });

  it('ignores a publisher', () => {
    const events = buildEconomicsEvents(10, { notes: 'Textbook: Oxford University Press' });

    expect(recognizeId({ events })).toBeNull();
  });
});
