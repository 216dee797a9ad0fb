import * as z from 'zod/mini';

import {
  type CalendarSystem,
  calendarSystemSchema,
  type ClinicalPattern,
  clinicalPatternSchema,
  type University,
  universitySchema,
} from './calendarSystem';
import calendarSystems from './data/calendarSystems.json';
import clinicalPatterns from './data/clinicalPatterns.json';
import universities from './data/universities.json';

interface CalendarCatalog {
  systems: CalendarSystem[];
  universities: University[];
  clinicalPatterns: ClinicalPattern[];
}

// Hermes has no `Intl.DisplayNames`.
const REGION_NAMES: Record<string, string> = {
  AU: 'Australia',
  CA: 'Canada',
  CH: 'Switzerland',
  DE: 'Germany',
  DK: 'Denmark',
  GB: 'United Kingdom',
  HK: 'Hong Kong',
  IE: 'Ireland',
  NL: 'Netherlands',
  NZ: 'New Zealand',
  SE: 'Sweden',
  SG: 'Singapore',
  US: 'United States',
  ZA: 'South Africa',
};

let catalog: CalendarCatalog | undefined;

/** Validates the bundled data on first use, which keeps the work out of launch. */
export function getCalendarCatalog(): CalendarCatalog {
  catalog ??= {
    systems: z.array(calendarSystemSchema).parse(calendarSystems),
    universities: z.array(universitySchema).parse(universities),
    clinicalPatterns: z.array(clinicalPatternSchema).parse(clinicalPatterns),
  };
  return catalog;
}

export function getCalendarSystem(systemId: string): CalendarSystem {
  const system = getCalendarCatalog().systems.find(({ id }) => id === systemId);
  if (!system) throw new Error(`systemId must name a bundled system, received "${systemId}"`);
  return system;
}

export function findUniversity(universityId: string | null): University | undefined {
  return getCalendarCatalog().universities.find(({ id }) => id === universityId);
}

export function findClinicalPattern(patternId: string | null): ClinicalPattern | undefined {
  return getCalendarCatalog().clinicalPatterns.find(({ id }) => id === patternId);
}

export function getRegionName({ regionCode }: CalendarSystem): string {
  return REGION_NAMES[regionCode ?? ''] ?? 'Any country';
}
