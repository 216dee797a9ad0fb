import { sum } from 'd3-array';

import { groupByKey } from '../../collections';
import { WORK_KINDS, type WorkKind } from '../../plans/plan';
import {
  type Deliverable,
  hasNonWritingActivity,
  isShortQuestion,
} from '../deliverables/deliverable';
import type { Block } from '../parsing/block';
import { parseWordCount } from '../text/sizes';
import { toAlternation } from '../vocabulary/wordLists';
import { findArtifactNoun, WORK_NOUN_LISTS } from '../vocabulary/workNouns';

export interface WorkType {
  workKind: WorkKind;
  /** What the brief calls the work, such as "business plan". */
  workNoun: string;
}

interface NounMention extends WorkType {
  weight: number;
}

export const DEFAULT_WORK_NOUN = 'assignment';
const TITLE_BLOCK_COUNT = 4;
const MAX_TITLE_LENGTH = 100;
const TITLE_WEIGHT = 8;
const TASK_WEIGHT = 5;
const OWNERSHIP_WEIGHT = 2;
const CONTEXT_LENGTH = 60;

/** "write a 2,000-word " */
const TASK_PREFIX_PATTERN =
  /\b(?:(?:writ|produc|prepar|giv|deliver|submit|creat|build|develop)\w*|as|form of) (?:an?|one) (?:\S+ ){0,3}$/i;
/** " of up to 3,000 words" */
const LENGTH_SUFFIX_PATTERN = /^ of (?:\S+ ){1,4}words\b/;
const OWNERSHIP_PREFIX_PATTERN = /\b(?:your|this) $/i;
/** "a paper copy" */
const COPY_SUFFIX_PATTERN = /^ cop(?:y|ies)\b/;
const OBLIGATION_SUFFIX_PATTERN = /^ (?:should|must|will)\b/;
/** What follows the main noun of a title. "Project management" does not name a project. */
const HEAD_NOUN_SUFFIX_PATTERN = new RegExp(
  `^(?! [a-z]{2})|^ ${toAlternation('on, and, for, about, of, in, one, two, three, assignment, brief, guidelines, instructions, prompt*, question*, topic*')}\\b`,
  'i',
);

const NOUN_PATTERNS = WORK_KINDS.map((workKind) => ({
  workKind,
  pattern: new RegExp(`\\b${toAlternation(WORK_NOUN_LISTS[workKind])}\\b`, 'gi'),
}));

function getMentionWeight({ index, text }: Block, match: RegExpExecArray): number {
  const prefix = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
  const endIndex = match.index + match[0].length;
  const suffix = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
  if (COPY_SUFFIX_PATTERN.test(suffix)) return 0;
  const isTitle =
    index < TITLE_BLOCK_COUNT && text.length <= MAX_TITLE_LENGTH && !text.endsWith('.');
  if (isTitle && HEAD_NOUN_SUFFIX_PATTERN.test(suffix)) return TITLE_WEIGHT;
  if (TASK_PREFIX_PATTERN.test(prefix) || LENGTH_SUFFIX_PATTERN.test(suffix)) return TASK_WEIGHT;
  const isOwned = OWNERSHIP_PREFIX_PATTERN.test(prefix) || OBLIGATION_SUFFIX_PATTERN.test(suffix);
  return isOwned ? OWNERSHIP_WEIGHT : 0;
}

function listMentions(block: Block): NounMention[] {
  return NOUN_PATTERNS.flatMap(({ workKind, pattern }) =>
    [...block.text.matchAll(pattern)].map((match) => ({
      workKind,
      workNoun: match[0].toLowerCase(),
      weight: getMentionWeight(block, match),
    })),
  );
}

function getTotalWeight(mentions: readonly NounMention[]): number {
  return sum(mentions.map(({ weight }) => weight));
}

/** Returns the best evidenced of the names that the brief gives the work. */
function findStrongestMention(blocks: readonly Block[]): NounMention | null {
  const mentions = blocks.flatMap(listMentions).filter(({ weight }) => weight > 0);
  // A lab report is also called "the report".
  const isLab = mentions.some(
    ({ workKind, workNoun, weight }) =>
      workKind === 'lab' && (weight >= TASK_WEIGHT || workNoun.endsWith('report')),
  );
  const kindGroups = groupByKey(
    mentions.filter(({ workKind }) => !isLab || workKind !== 'report'),
    ({ workKind }) => workKind,
  );
  const [kindMentions = []] = [...kindGroups.values()].sort(
    (first, second) => getTotalWeight(second) - getTotalWeight(first),
  );
  const [strongest] = [...kindMentions].sort((first, second) => second.weight - first.weight);
  return strongest ?? null;
}

/** Returns what the brief calls the whole work. One of several things to hand in is not that. */
function findStatedType(
  blocks: readonly Block[],
  deliverables: readonly Deliverable[],
): WorkType | null {
  const mention = findStrongestMention(blocks);
  if (!mention) return null;
  const { workKind, workNoun, weight } = mention;
  const ownIndex = deliverables.findIndex(({ text }) => findArtifactNoun(text) === workNoun);
  const earlierPieces = deliverables.slice(0, Math.max(0, ownIndex)).filter(hasNonWritingActivity);
  const isOnePiece = weight < TITLE_WEIGHT && earlierPieces.length > 1;
  return isOnePiece ? { workKind: 'project', workNoun: DEFAULT_WORK_NOUN } : { workKind, workNoun };
}

/** Decides the kind of work from what the brief calls it and what most of it consists of. */
export function classifyWork(
  blocks: readonly Block[],
  deliverables: readonly Deliverable[],
): WorkType {
  const statedType = findStatedType(blocks, deliverables);
  if (statedType?.workKind === 'problemSet') return statedType;
  const hasMajority = (predicate: (deliverable: Deliverable) => boolean): boolean =>
    deliverables.filter(predicate).length * 2 > deliverables.length;
  if (statedType?.workKind === 'lab') {
    // A programming lab has no write-up.
    if (hasMajority(({ activity }) => activity === 'build'))
      return { ...statedType, workKind: 'project' };
    const isSessionNoun = ['lab', 'laboratory', 'experiment'].includes(statedType.workNoun);
    return isSessionNoun ? { workKind: 'lab', workNoun: 'lab write-up' } : statedType;
  }

  if (statedType?.workKind !== 'essay' && hasMajority(isShortQuestion)) {
    return { workKind: 'problemSet', workNoun: DEFAULT_WORK_NOUN };
  }
  const isPractical = hasMajority(
    ({ activity, isListed }) => activity === 'build' && (isListed || !statedType),
  );
  if (isPractical && (!statedType || statedType.workKind === 'report')) {
    return { workKind: 'project', workNoun: DEFAULT_WORK_NOUN };
  }
  if (statedType) return statedType;
  const isProse =
    deliverables.length === 0 ||
    blocks.some(({ text }) => parseWordCount(text) !== null) ||
    hasMajority(({ activity }) => activity === 'write' || activity === 'question');
  const isEssay = isProse && deliverables.filter(hasNonWritingActivity).length < 2;
  return { workKind: isEssay ? 'essay' : 'project', workNoun: DEFAULT_WORK_NOUN };
}
