import { WORK_KIND_LABELS, type WorkKind } from '../../plans/plan';
import { capitalizeFirstLetter } from '../../text/formatText';
import type { Block } from '../parsing/block';
import { isPolicyLabel } from '../parsing/isPolicyLabel';
import { listWords, removeParentheticals, trimPunctuation } from '../text/sentences';
import { createPhrasePattern, FUNCTION_WORDS, parseWordList } from '../vocabulary/wordLists';

const HEADER_BLOCK_COUNT = 4;
const SEARCHED_BLOCK_COUNT = 20;
const MAX_TITLE_LENGTH = 80;
const MAX_HEADER_LENGTH = 110;

/** "Essay title", "Title of assignment" */
const TITLE_LABEL_PATTERN =
  /^(?:(?:assignment|assessment|essay|coursework|project) )?(?:title|topic)(?: of \w+)?$/i;
/** "ECON201", "HIST 1200/1201" */
const MODULE_CODE_PATTERN = /\b[A-Z]{2,5} ?\d{3,5}[A-Z]?(?:\/\d+)?\b/;
/** The ": " of "Essay 2: Tariffs" */
const TITLE_SEPARATOR_PATTERN = /: | ?[–—|-] |, /;
const SENTENCE_END_PATTERN = /[.:]["”]?$/;
/** " on the Dust Bowl" in "Write an essay on the Dust Bowl." */
const TOPIC_PATTERN =
  /(?<=essay|report|paper|talk|review) on (?!one |the following)[^.,:;(]{3,55}(?=[.,]| \(|$)/;
const WORK_NAME_PATTERN = createPhrasePattern(`assignment, assessment, coursework, homework, essay,
  report, paper, project, presentation, proposal, reflection, review, plan, lab, laboratory, problem set`);
/** Names the institution, the term or a person. */
const NON_TITLE_PATTERN =
  createPhrasePattern(`university, school, faculty, department, college, due,
  deadline, semester, term, spring, autumn, fall, winter, summer, dr, prof, professor, words, points,
  programme, programmes, http, https`);
const GENERIC_WORDS = new Set(
  parseWordList(`assignment, assessment, coursework, essay, report, paper, project, presentation, brief,
    specification, summative, individual, group, final, writing, written, short, overview, introduction,
    background, description, content, instructions, guide, guidelines, task, tasks, item, one, two, title`),
);

function isDistinctive(segment: string): boolean {
  return (
    segment.length <= MAX_TITLE_LENGTH &&
    !NON_TITLE_PATTERN.test(segment) &&
    !isPolicyLabel(segment) &&
    listWords(segment).some(
      (word) => word.length > 2 && !GENERIC_WORDS.has(word) && !FUNCTION_WORDS.has(word),
    )
  );
}

/** Returns the last part of a heading that is specific to this work: "Tariffs" in "Essay 2: Tariffs". */
function findTitleSegment(text: string): string | undefined {
  return removeParentheticals(text.replace(MODULE_CODE_PATTERN, ''))
    .split(TITLE_SEPARATOR_PATTERN)
    .map(trimPunctuation)
    .findLast(isDistinctive);
}

/** Returns the brief's own title for the work, or else its kind and topic. */
export function findTitle(allBlocks: readonly Block[], workKind: WorkKind): string {
  const blocks = allBlocks.slice(0, SEARCHED_BLOCK_COUNT);
  const statedTitles = blocks
    .filter(({ label }) => TITLE_LABEL_PATTERN.test(label ?? ''))
    .map(({ text, label }) => text.slice(label?.length));
  const headers = blocks
    .slice(0, HEADER_BLOCK_COUNT)
    .filter(({ kind, part }) => kind !== 'item' && kind !== 'row' && !part)
    .map(({ text }) => text)
    .filter((text) => text.length <= MAX_HEADER_LENGTH && !SENTENCE_END_PATTERN.test(text));
  const workHeaders = headers.filter((text) => WORK_NAME_PATTERN.test(text));
  const documentTitle = blocks[0]?.kind === 'heading' && !blocks[0].part ? blocks[0].text : '';
  const title = [...statedTitles, ...workHeaders, documentTitle]
    .map(findTitleSegment)
    .find(Boolean);
  const topic = blocks.map(({ text }) => TOPIC_PATTERN.exec(text)?.[0]).find(Boolean) ?? '';
  if (!title) return WORK_KIND_LABELS[workKind] + topic;
  return capitalizeFirstLetter(title === title.toUpperCase() ? title.toLowerCase() : title);
}
