import * as z from 'zod/mini';

import { weekNumberingSchema } from './weekNumbering';

/** "10-13" */
const MONTH_DAY_PATTERN = /^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
/** "st-andrews.ac.uk" */
const DOMAIN_PATTERN = /^[a-z-]+(\.[a-z]+)+$/;

const CLINICAL_PATTERN_IDS = ['medicine', 'dentistry', 'veterinary'] as const;

const nameSchema = z.string().check(z.minLength(1));
const positiveIntegerSchema = z.int().check(z.positive());

const termPatternSchema = z.strictObject({
  name: nameSchema,
  /** A month and day that falls in week 1 in most years. */
  anchorDay: z.string().check(z.regex(MONTH_DAY_PATTERN)),
  /** The usual length in calendar weeks, breaks included. */
  minWeekCount: positiveIntegerSchema,
  maxWeekCount: positiveIntegerSchema,
  /** Zero-based. Used only for the weeks that a feed omits. */
  breakWeekIndexes: z.optional(z.array(positiveIntegerSchema)),
  /** The number of the first week when numbering is continuous. */
  continuousWeekNumber: z.optional(positiveIntegerSchema),
});

const overridableFields = {
  /** The label of an unnumbered one-week break. */
  breakName: z.optional(nameSchema),
  /** Whether `anchorDay` is exact, so that classes before it are in week 0. */
  hasFixedDates: z.optional(z.boolean()),
  numbering: z.optional(z.partial(weekNumberingSchema)),
};

export const calendarSystemSchema = z.strictObject({
  id: nameSchema,
  name: nameSchema,
  /** ISO 3166-1 alpha-2. Null for the systems that serve every other region. */
  regionCode: z.nullable(z.string().check(z.length(2))),
  /** Limits the regions in which a system without a `regionCode` is matched. */
  candidateRegionCodes: z.optional(z.array(z.string().check(z.length(2)))),
  /** An institution-specific system is never chosen from term shape alone. */
  isInstitutionSpecific: z.optional(z.boolean()),
  /** In the order of the academic year. */
  terms: z.tuple([termPatternSchema], termPatternSchema),
  ...overridableFields,
});

export const universitySchema = z.strictObject({
  id: nameSchema,
  name: nameSchema,
  systemId: nameSchema,
  domains: z.array(z.string().check(z.regex(DOMAIN_PATTERN))).check(z.minLength(1)),
  aliases: z._default(z.array(nameSchema), []),
  /** Overrides the system's term patterns by index. */
  terms: z.optional(z.array(z.partial(termPatternSchema))),
  ...overridableFields,
});

export const clinicalPatternSchema = z.strictObject({
  id: z.enum(CLINICAL_PATTERN_IDS),
  name: nameSchema,
  typicalWeekCount: positiveIntegerSchema,
  maxWeekCount: positiveIntegerSchema,
  /** Lower-case words that identify the course in module titles. */
  keywords: z.array(nameSchema),
});

export type TermPattern = z.infer<typeof termPatternSchema>;
export type CalendarSystem = z.infer<typeof calendarSystemSchema>;
export type University = z.infer<typeof universitySchema>;
export type ClinicalPattern = z.infer<typeof clinicalPatternSchema>;
