import { buildEconomicsEvents, buildLawEvents } from '@test/support/timetableFixtures';

import { formatClassFrequency } from './draftModule';

describe('formatClassFrequency', () => {
  it('gives the weekly count of a weekly module', () => {
    expect(formatClassFrequency([...buildEconomicsEvents(), ...buildLawEvents()])).toBe(
      '2 classes a week',
    );
  });

  it('gives the total of a fortnightly module', () => {
    expect(formatClassFrequency(buildEconomicsEvents(7, { skippedWeeks: [2, 4, 6] }))).toBe(
      '4 classes',
    );
  });
});
