export interface WeeklyRule {
  kind: 'weekly';
  /** 1 is every teaching week, and 2 is every other. */
  intervalWeekCount: number;
  /** 0 is Sunday. */
  weekdayIndexes: number[];
}

/** Each occurrence is due when a class of the to-do's module starts. */
export interface ClassRule {
  kind: 'beforeClass';
  /** Null matches every class. */
  classType: string | null;
}

export type RepeatRule = WeeklyRule | ClassRule;
