import type { CalendarDate } from '../../calendar/calendarDate';
import { groupByKey } from '../../collections';
import { capitalizeFirstLetter } from '../../text/formatText';
import { collapseWhitespace } from '../../text/normalizeText';
import type { TimeOfDay } from '../../todos/deadline';
import type { Block } from '../parsing/block';
import { isPolicyLabel } from '../parsing/isPolicyLabel';
import { DATE_PATTERN, type DateContext, parseDates, parseTime } from '../text/parseDates';
import {
  containsWord,
  removeParentheticals,
  splitSentences,
  trimPunctuation,
} from '../text/sentences';
import { createPhrasePattern, toAlternation } from '../vocabulary/wordLists';

export interface StatedDeadline {
  title: string;
  date: CalendarDate;
  time: TimeOfDay | null;
}

export interface BriefDeadlines {
  dueDate: CalendarDate | null;
  dueTime: TimeOfDay | null;
  /** Earlier hand-ins, such as a proposal or a draft, in order of date. */
  interimDeadlines: StatedDeadline[];
}

export type DateOptions = Omit<DateContext, 'statedYears'>;

const HEADER_BLOCK_COUNT = 12;
const MAX_SENTENCE_LENGTH = 400;
const MAX_ENTRY_LENGTH = 120;
/** Bounds the calls to chrono, which is slow. */
const MAX_DATED_SENTENCE_COUNT = 60;

const DEADLINE_CUES = `due, deadline, deadlines, submit, submitted, submission, submissions, hand in,
  handed in, handin, turn in, turned in, upload, uploaded, no later than, last date, delivery date,
  key dates, important dates, milestone, milestones, timeline, closes, closing date`;
const DEADLINE_CUE_PATTERN = createPhrasePattern(DEADLINE_CUES);
const FIELD_SEPARATOR_PATTERN = /[|()]/;
const DUE_PATTERN = createPhrasePattern('due, deadline');
/** "Feedback due" and "Late work" name another kind of date. "Feedback control" and "Late Antiquity" do not. */
const OTHER_DATE_CUE_PATTERN = new RegExp(
  `\\b${toAlternation(`feedback, return, late, extension, extensions, resit, resits, marks, moderation`)}\\b(?:(?! [a-z])| ${toAlternation(
    `due, date, deadline, by, on, to, of, is, are, will, can, may, and, until, up, work, papers, submission,
    submissions, assignments, penalty, period, window, request, requests, provided, available`,
  )}\\b)|\\b${toAlternation('returned, resubmission, reassessment, second attempt, opens, accepted after')}\\b`,
  'i',
);
/** These name an issue date unless a deadline cue follows, as in "Revised version due". */
const ISSUE_DATE_CUE_PATTERN = new RegExp(
  `\\b${toAlternation(`issue, issued, release, released, set on, date set, assigned, out, posted, published,
    updated, revised, version, available, results, after`)}\\b(?!.*\\b${toAlternation(DEADLINE_CUES)}\\b)`,
  'i',
);
const EVENT_PATTERN = createPhrasePattern(
  'showcase, exam, midterm, workshop, briefing, drop in, office hours, holiday, no class',
);
/** "A loan of $500 is due on" belongs to a question's scenario. */
const PAYMENT_PATTERN = /[$£€] ?\d|\b(?:loan|payment|invoice|rent|instal+ment|payable)s?\b/i;
/** "2027", "2026/27" or "2026-2027", but not the number of a module such as "HIST 2010". */
const YEAR_PATTERN =
  /(?<!\b(?!FALL|TERM|YEAR|AY)[A-Z]{2,4} |[\w/])(20\d\d)(?: ?[/–-] ?(?:20)?(\d\d))?(?![\d/])/;
/** Everything in a deadline's sentence except the name of what is due. */
const DEADLINE_WORDING_PATTERN = new RegExp(
  `\\b(?:\\d{1,2}(?:[:.]\\d\\d)? ?[ap]m|\\d{1,2}:\\d\\d|week \\d+|[\\d,]+ words|${toAlternation(`is due, are due, due, date,
    deadline, deadline for, must be, should be, will be, submit, submitted, upload, uploaded, no later than,
    by, at, noon, midday, midnight, please, you must`)})\\b|^(?:your|the|an?) | (?:on|is) *$`,
  'gi',
);

function findStatedYears(blocks: readonly Block[]): number[] {
  const headerLines = blocks
    .slice(0, HEADER_BLOCK_COUNT)
    .filter(({ text }) => !text.endsWith('.') && text.length <= MAX_ENTRY_LENGTH);
  const match = YEAR_PATTERN.exec(headerLines.map(({ text }) => text).join('\n'));
  if (!match) return [];
  const year = Number(match[1]);
  return Number(match[2]) === (year + 1) % 100 ? [year, year + 1] : [year];
}

function formatDeadlineTitle(text: string): string {
  const name = removeParentheticals(text)
    .split(FIELD_SEPARATOR_PATTERN)
    .map((field) => collapseWhitespace(field.trim().replace(DEADLINE_WORDING_PATTERN, ' ')))
    .find(containsWord);
  return capitalizeFirstLetter(trimPunctuation(name ?? ''));
}

interface DatedSentence {
  sentence: string;
  /** The heading, lead-in or table header above it, which may say what kind of date it holds. */
  caption: string;
}

function listDatedSentences(blocks: readonly Block[]): DatedSentence[] {
  let caption = '';
  return blocks.flatMap(({ kind, text }, index) => {
    if (!DATE_PATTERN.test(text)) {
      const isTableHeader = kind === 'row' && blocks[index - 1]?.kind !== 'row';
      if (kind === 'heading' || text.endsWith(':')) caption = text.slice(-MAX_SENTENCE_LENGTH);
      else if (isTableHeader && DEADLINE_CUE_PATTERN.test(text)) caption = 'due';
      return [];
    }
    // A prose paragraph does not inherit its heading as a caption.
    if (kind === 'paragraph' && text.length > MAX_ENTRY_LENGTH) caption = '';
    return splitSentences(text)
      .map((sentence) => ({ sentence: sentence.slice(0, MAX_SENTENCE_LENGTH), caption }))
      .filter(({ sentence }) => DATE_PATTERN.test(sentence) && !PAYMENT_PATTERN.test(sentence));
  });
}

function hasNonDeadlineCue(cueText: string): boolean {
  const isEvent = EVENT_PATTERN.test(cueText) && !DUE_PATTERN.test(cueText);
  return isEvent || OTHER_DATE_CUE_PATTERN.test(cueText) || ISSUE_DATE_CUE_PATTERN.test(cueText);
}

function parseDeadlines(
  { sentence, caption }: DatedSentence,
  context: DateContext,
): StatedDeadline[] {
  const mentions = parseDates(sentence, context);
  return mentions.flatMap(({ date, startIndex, endIndex }, index) => {
    const textBefore = sentence.slice(mentions[index - 1]?.endIndex ?? 0, startIndex);
    const textAfter = sentence.slice(endIndex, mentions[index + 1]?.startIndex);
    const description = containsWord(textBefore) ? textBefore : textAfter;
    const cueText = DEADLINE_CUE_PATTERN.test(sentence) ? description : `${caption} ${description}`;
    if (hasNonDeadlineCue(removeParentheticals(cueText))) return [];
    // "Due 5 May" under the heading "Proposal" is the proposal's deadline.
    const titleSources = [textBefore, textAfter, isPolicyLabel(caption) ? '' : caption];
    const time =
      parseTime(sentence.slice(startIndex, endIndex) + textAfter) ?? parseTime(textBefore);
    return [{ date, time, title: titleSources.map(formatDeadlineTitle).find(Boolean) ?? '' }];
  });
}

/** Finds the final deadline and any earlier hand-ins, ignoring issue, feedback and late dates. */
export function findDeadlines(blocks: readonly Block[], options: DateOptions): BriefDeadlines {
  const context = { ...options, statedYears: findStatedYears(blocks) };
  const deadlines = listDatedSentences(blocks)
    .filter(({ caption, sentence }) => DEADLINE_CUE_PATTERN.test(`${caption} ${sentence}`))
    .slice(0, MAX_DATED_SENTENCE_COUNT)
    .flatMap((datedSentence) => parseDeadlines(datedSentence, context))
    .sort((first, second) => first.date.localeCompare(second.date));

  const dueDate = deadlines.at(-1)?.date ?? null;
  const dueTime = deadlines.find(({ date, time }) => date === dueDate && time)?.time ?? null;
  const earlierDeadlines = deadlines.filter(
    ({ date, title }) =>
      dueDate !== null && date < dueDate && title !== '' && title.length <= MAX_ENTRY_LENGTH,
  );
  const deadlinesByDate = groupByKey(earlierDeadlines, ({ date }) => date);
  return {
    dueDate,
    dueTime,
    interimDeadlines: [...deadlinesByDate.values()].map(([first]) => first),
  };
}
