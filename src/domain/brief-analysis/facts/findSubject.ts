import { capitalizeFirstLetter, NUMBER_WORDS } from '../../text/formatText';
import type { Block } from '../parsing/block';
import { getSectionRole } from '../parsing/sectionRole';
import { listInstructions } from '../text/instructions';
import { containsWord, removeParentheticals, trimPunctuation } from '../text/sentences';
import { shortenText } from '../text/shortenText';
import { createPhrasePattern, toAlternation } from '../vocabulary/wordLists';
import { ARTIFACT_LIST } from '../vocabulary/workNouns';

const HEADER_BLOCK_COUNT = 4;
const SEARCHED_BLOCK_COUNT = 40;
const MAX_TITLE_LENGTH = 60;
const MAX_TOPIC_LENGTH = 55;

/** "Essay title", "Title of assignment" */
const TITLE_LABEL_PATTERN =
  /^(?:(?:assignment|assessment|essay|coursework|project) )?(?:title|topic)(?: of \w+)?$/i;
/** "ECON201", "HIST 1200/1201" */
const MODULE_CODE_PATTERN = /\b\d?[A-Z][A-Za-z]{1,4} ?\d{3,5}[A-Z]?(?:\/\d+)?\b|\b\d{4}[A-Z]{3}\b/g;
const ASSIGNMENT_PATTERN = createPhrasePattern('assignment, assessment, coursework, hw');
const TITLE_SEPARATOR_PATTERN = /: | ?[–—|-] |, /;
/** Heading segments that name the institution, the term or the document type. */
const NON_TITLE_PATTERN =
  createPhrasePattern(`university, school, faculty, department, college, due,
  deadline, semester, trimester, should, must, term, spring, autumn, fall, winter, summer, grade, template,
  dr, prof, professor, words, 20\\d\\d`);
/** "essay on X" or "report that evaluates X", capturing X. */
const TOPIC_PATTERN = new RegExp(
  `\\b${toAlternation(ARTIFACT_LIST)}(?: of (?:\\S+ ){1,4}words)?(?: [a-z]+){0,4}? (?:on|about|(?:that |which )?(?:analy[sz]|examin|discuss|evaluat|explor|assess|compar|investigat|explain)(?:ing|es|s)) (.+)`,
  'i',
);
/** Matches a topic that is a cross-reference and not a subject. */
const INDIRECT_TOPIC_PATTERN =
  createPhrasePattern(`following*, below, above, this, these, your, you, it,
  one of, same, with reference, canvas, moodle, blackboard`);
/** "at least eight peer-reviewed sources", "6–8 references" */
const SOURCE_COUNT_PATTERN = new RegExp(
  `\\b(\\d{1,2}|${NUMBER_WORDS.slice(2).join('|')})(?: ?[–-] ?\\d+)?(?: \\(\\d+\\))? (?:[a-z,-]+ ){0,5}?(?:sources|references|articles|citations)\\b`,
  'i',
);

/** Returns the last part of a heading that is specific to this work: "Tariffs" in "Essay 2: Tariffs". */
function findTitleSegment(block: Block, text: string, workNoun: string): string | undefined {
  const segments = removeParentheticals(text.replace(MODULE_CODE_PATTERN, ''))
    .split(TITLE_SEPARATOR_PATTERN)
    .map((segment) =>
      trimPunctuation(segment).replace(/^["“]|["”]$| (?:guidelines|instructions)$/gi, ''),
    )
    .filter((segment) => containsWord(segment) && !NON_TITLE_PATTERN.test(segment));
  return (
    segments.findLast((label) => getSectionRole({ ...block, label }) === 'subject') ??
    segments.find((segment) => segment.toLowerCase().startsWith(workNoun) && /\d$/.test(segment))
  );
}

/** Returns the brief's own title for the work, or else one made from `workNoun` and `topic`. */
export function findTitle(
  blocks: readonly Block[],
  workNoun: string,
  topic: string | null,
): string {
  const statedTitles = blocks
    .slice(0, SEARCHED_BLOCK_COUNT)
    .filter(({ label }) => TITLE_LABEL_PATTERN.test(label ?? ''))
    .flatMap(
      (block) => findTitleSegment(block, block.text.slice(block.label?.length), workNoun) ?? [],
    );

  const headings = blocks
    .slice(0, HEADER_BLOCK_COUNT)
    .filter(({ kind, text, part }) => kind !== 'item' && !part && !/[.?:]$/.test(text))
    .filter(
      (block) => block.text.length < MAX_TITLE_LENGTH * 2 && getSectionRole(block) !== 'policy',
    );
  const headingTitles = [
    ...headings.filter(
      ({ text }) => text.toLowerCase().includes(workNoun) || ASSIGNMENT_PATTERN.test(text),
    ),
    ...headings.filter(
      ({ index, kind, text }) => index === 0 && (kind === 'heading' || text.includes(': ')),
    ),
  ]
    .flatMap((block) => findTitleSegment(block, block.text, workNoun) ?? [])
    .filter((title) => title.toLowerCase() !== workNoun);

  const [title = topic ? `${workNoun} on ${topic}` : workNoun] = [
    ...statedTitles,
    ...headingTitles,
  ];
  const isUpperCase = title === title.toUpperCase();
  return capitalizeFirstLetter(
    shortenText(isUpperCase ? title.toLowerCase() : title, MAX_TITLE_LENGTH),
  );
}

/** Returns what the work is about, as a phrase that can follow "sources on". */
export function findTopic(taskBlocks: readonly Block[]): string | null {
  const topics = taskBlocks
    .slice(0, SEARCHED_BLOCK_COUNT)
    .filter(({ kind }) => kind === 'paragraph' || kind === 'row')
    .flatMap(({ text }) => listInstructions(text))
    .slice(0, 3)
    .flatMap(({ text }) => TOPIC_PATTERN.exec(text)?.[1] ?? [])
    .map((topic) => shortenText(topic, MAX_TOPIC_LENGTH));
  return (
    topics.find((topic) => !INDIRECT_TOPIC_PATTERN.test(topic) && !topic.endsWith('…')) ?? null
  );
}

/** Returns the number of sources that the brief asks for. */
export function findSourceCount(blocks: readonly Block[]): number | null {
  for (const { text } of blocks) {
    const countText = SOURCE_COUNT_PATTERN.exec(text)?.[1]?.toLowerCase();
    const count = Number(countText) || NUMBER_WORDS.indexOf(countText ?? '');
    if (count > 1) return count;
  }
  return null;
}
