import * as z from 'zod/mini';

export const weekNumberingSchema = z.strictObject({
  /** 0 is Sunday. */
  firstWeekday: z.literal([0, 1, 2, 3, 4, 5, 6]),
  /** "Week 3", "3rd week", the ISO 8601 week of the year, or "Week 2.3" in the second term. */
  labelStyle: z.enum(['cardinal', 'ordinal', 'iso', 'termAndWeek']),
  /** Whether numbers continue across the terms of an academic year. */
  isContinuous: z.boolean(),
  /** Which breaks within a term take a number. `singleWeek` counts a reading week but not Easter. */
  numberedBreaks: z.enum(['none', 'singleWeek', 'all']),
});

export type WeekNumbering = z.infer<typeof weekNumberingSchema>;

export const DEFAULT_WEEK_NUMBERING: WeekNumbering = {
  firstWeekday: 1,
  labelStyle: 'cardinal',
  isContinuous: false,
  numberedBreaks: 'none',
};
