import {
  buildEconomicsEvents,
  buildUniversityProfile,
  buildWeeklyEvents,
} from '@test/support/timetableFixtures';

import { createSetupDraft, isCurrentWeekUncertain, rederiveDraftTerms } from './setupDraft';
import { runToCompletion } from '../computation';
import { detectTimetable } from '../timetable/detection/detectTimetable';

const TODAY = '2026-10-28';

function createDraft(events, { regionCode = 'GB', sourceTexts = [] } = {}) {
  return runToCompletion(
    createSetupDraft(
      { sourceTexts, events, detected: detectTimetable(events) },
      { today: TODAY, regionCode },
    ),
  );
}

function buildAlgebraEvents(start, weekCount) {
  return buildWeeklyEvents('MATH101 Algebra Lecture', start, weekCount);
}

describe('the system of an unknown university', () => {
  it.each([
    ['GB', '2027-01-11T10:00', 10, 'uk-terms'],
    ['GB', '2027-02-01T10:00', 14, 'uk-semesters'],
    ['US', '2026-08-24T10:00', 15, 'us-semesters'],
    ['US', '2026-09-28T10:00', 10, 'us-quarters'],
    ['AU', '2027-03-01T10:00', 13, 'au-semesters'],
    ['FR', '2026-09-14T10:00', 14, 'general-semesters'],
    ['PL', '2027-02-22T10:00', 16, 'general-semesters'],
    ['BR', '2027-03-01T10:00', 15, 'general-southern-semesters'],
  ])('in %s from %s for %d weeks is %s', (regionCode, start, weekCount, systemId) => {
    const { profile } = createDraft(buildAlgebraEvents(start, weekCount), { regionCode });

    expect(profile).toMatchObject({ systemId, universityId: null });
  });

  it('is not Oxford’s merely because the dates are', () => {
    expect(createDraft(buildAlgebraEvents('2026-10-12T10:00', 8)).profile.systemId).toBe(
      'uk-terms',
    );
  });
});

describe('the clinical pattern', () => {
  it.each([
    ['MED301 Clinical Medicine Lecture', 17, 'medicine'],
    ['DEN301 Dental Anatomy Lecture', 17, 'dentistry'],
    ['VET301 Veterinary Surgery Lecture', 17, 'veterinary'],
    ['MED301 Clinical Medicine Lecture', 15, null],
    ['MATH101 Algebra Lecture', 17, null],
    ['PHA301 Phase Three Lecture', 22, 'medicine'],
  ])('of "%s" for %d weeks is %s', (title, weekCount, expectedId) => {
    const events = buildWeeklyEvents(title, '2026-07-20T10:00', weekCount);

    const { profile } = createDraft(events, { sourceTexts: ['sheffield.ac.uk'] });

    expect(profile.clinicalPatternId).toBe(expectedId);
  });
});

describe('a calendar that still holds last year', () => {
  const events = [...buildAlgebraEvents('2026-01-12T10:00', 10), ...buildEconomicsEvents()];

  it('gives only this year’s terms', () => {
    expect(createDraft(events).terms.map(({ startDate }) => startDate)).toEqual(['2026-10-05']);
  });

  it('offers last year’s modules unselected', () => {
    expect(createDraft(events).modules).toMatchObject([
      { code: 'ECON201', isSelected: true },
      { code: 'MATH101', isSelected: false },
    ]);
  });
});

describe('rederiveDraftTerms', () => {
  it('applies another university’s names and weekdays', () => {
    const draft = {
      ...createDraft(buildAlgebraEvents('2026-10-12T10:00', 8)),
      profile: buildUniversityProfile('oxford'),
    };

    expect(rederiveDraftTerms(draft, TODAY).terms).toMatchObject([
      { name: 'Michaelmas', startDate: '2026-10-11' },
    ]);
  });

  it('keeps a term that the student edited', () => {
    const draft = createDraft(buildEconomicsEvents());
    const terms = [{ ...draft.terms[0], name: 'First term', editScope: 'details' }];

    expect(rederiveDraftTerms({ ...draft, terms }, TODAY).terms).toEqual(terms);
  });
});

describe('isCurrentWeekUncertain', () => {
  const midTermEvents = buildAlgebraEvents('2026-10-26T10:00', 7);

  it('is true for a mid-term feed of an unknown university', () => {
    expect(isCurrentWeekUncertain(createDraft(midTermEvents), TODAY)).toBe(true);
  });

  it('is false when the university is known', () => {
    expect(
      isCurrentWeekUncertain(createDraft(midTermEvents, { sourceTexts: ['UCL'] }), TODAY),
    ).toBe(false);
  });

  it('is false for a complete term', () => {
    expect(isCurrentWeekUncertain(createDraft(buildEconomicsEvents()), TODAY)).toBe(false);
  });
});
