import { formatWeekTitle, type Week } from '../calendar/week';
import type { Module } from '../modules/module';
import { formatCount } from '../text/formatText';

export const CONFIDENCE_LEVELS = ['shaky', 'ok', 'solid'] as const;
export type Confidence = (typeof CONFIDENCE_LEVELS)[number];

export const CONFIDENCE_LABELS: Record<Confidence, string> = {
  shaky: 'Shaky',
  ok: 'OK',
  solid: 'Solid',
};

export interface Rating {
  confidence: Confidence;
  revisedAt: Date;
}

export interface TopicKey {
  noteId: string;
  /** The heading without case or accents. Empty when `heading` is null. */
  headingKey: string;
}

export interface Topic extends TopicKey {
  /** Null for the content that is under none of the student's own headings. */
  heading: string | null;
  module: Module;
  week: Week;
  /** False for a note that holds only a drawing. */
  hasBody: boolean;
  /** The latest rating for one exam. */
  rating: Rating | null;
  /** The topic's flashcards that were forgotten after `rating`. */
  forgottenCount: number;
}

/** Returns "Week 2: Estimators" or "Week 2 notes". It names a term other than `currentWeek`'s. */
export function formatTopicTitle({ week, heading }: Topic, currentWeek: Week = week): string {
  const weekName = week.termId === currentWeek.termId ? week.label : formatWeekTitle(week);
  return heading === null ? `${weekName} notes` : `${weekName}: ${heading}`;
}

export function formatForgottenCount({ forgottenCount }: Topic): string | null {
  return forgottenCount > 0 ? `${formatCount(forgottenCount, 'card')} forgotten` : null;
}
