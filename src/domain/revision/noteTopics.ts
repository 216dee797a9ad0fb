import { groupByKey } from '../collections';
import { getPlainText } from '../document/documentText';
import {
  getAssetId,
  getHeadingLevel,
  getNumberAttribute,
  getStringAttribute,
} from '../document/nodeAttributes';
import type { DocumentNode, NoteDocument } from '../document/noteDocument';
import { STUDY_TEMPLATES } from '../templates/studyTemplates';
import { SUBJECT_TEMPLATES } from '../templates/subjectTemplates';
import type { NoteTemplate } from '../templates/template';
import { collapseWhitespace, foldText } from '../text/normalizeText';

/** A note with this many headings of one template was made from it. */
const MIN_TEMPLATE_HEADING_COUNT = 3;
/** A blank heading stays a topic, so that it keeps its rating while it is retyped. */
const BLANK_HEADING_TITLE = 'Untitled';

interface Section {
  heading: string;
  level: number;
  isClassDivider?: boolean;
  /** The blocks before the first subsection. */
  blocks: DocumentNode[];
  subsections: Section[];
}

interface NoteTopic {
  /** Empty for the content that is under none of the student's own headings. */
  heading: string;
  blocks: DocumentNode[];
}

function listHeadings({ sections }: NoteTemplate): string[] {
  return sections.map(([heading]) => heading.toLowerCase());
}

const TEMPLATE_HEADING_LISTS = [STUDY_TEMPLATES, ...Object.values(SUBJECT_TEMPLATES)]
  .flat()
  .map(listHeadings);

const GENERIC_HEADINGS = new Set([
  ...STUDY_TEMPLATES.flatMap(listHeadings),
  BLANK_HEADING_TITLE.toLowerCase(),
]);

function isContentBlock(block: DocumentNode): boolean {
  if (block.content) return block.content.some(isContentBlock);
  return block.type === 'image' || getPlainText(block).trim() !== '';
}

function listContentBlocks({ blocks, subsections }: Section): DocumentNode[] {
  return [...blocks.filter(isContentBlock), ...subsections.flatMap(listContentBlocks)];
}

function buildSectionTree(body: NoteDocument): Section {
  const root: Section = { heading: '', level: 0, blocks: [], subsections: [] };
  let ancestors: Section[] = [];
  for (const block of body.content) {
    if (block.type !== 'heading') {
      (ancestors.at(-1) ?? root).blocks.push(block);
      continue;
    }
    const section: Section = {
      heading: collapseWhitespace(getPlainText(block)) || BLANK_HEADING_TITLE,
      level: getHeadingLevel(block),
      isClassDivider: getNumberAttribute(block, 'classStartsAt') !== null,
      blocks: [],
      subsections: [],
    };
    ancestors = ancestors.filter(({ level }) => level < section.level);
    (ancestors.at(-1) ?? root).subsections.push(section);
    ancestors.push(section);
  }
  return root;
}

/** A template's heading, such as "Evidence", can also be a topic that the student typed. */
function isTemplateSection(
  { heading, blocks }: Section,
  siblingHeadings: ReadonlySet<string>,
): boolean {
  const text = heading.toLowerCase();
  return TEMPLATE_HEADING_LISTS.filter((headings) => headings.includes(text)).some(
    (headings) =>
      blocks.some((block) => getStringAttribute(block, 'prompt')) ||
      headings.filter((other) => siblingHeadings.has(other)).length >= MIN_TEMPLATE_HEADING_COUNT,
  );
}

/** Returns the outermost subsections that the student both named and wrote in. */
function listOwnSections({ subsections }: Section): Section[] {
  const siblingHeadings = new Set(subsections.map(({ heading }) => heading.toLowerCase()));
  return subsections
    .filter((section) => listContentBlocks(section).length > 0)
    .flatMap((section) => {
      const isContainer = section.isClassDivider
        ? section.subsections.length > 0
        : isTemplateSection(section, siblingHeadings);
      return isContainer ? listOwnSections(section) : [section];
    });
}

/** Returns the topics by their `headingKey`. A repeated heading has several entries. */
function extractTopics(body: NoteDocument): Map<string, [NoteTopic, ...NoteTopic[]]> {
  const root = buildSectionTree(body);
  const sections = listOwnSections(root);
  const subsections = sections.flatMap(listOwnSections);
  const hasTitleHeading = sections.length === 1 && subsections.length > 1;
  const topics = (hasTitleHeading ? subsections : sections).map((section) => ({
    heading: section.heading,
    blocks: listContentBlocks(section),
  }));

  const topicBlocks = new Set(topics.flatMap(({ blocks }) => blocks));
  const otherBlocks = listContentBlocks(root).filter((block) => !topicBlocks.has(block));
  // Slides above the headings are the source of those topics.
  if (otherBlocks.some(({ type }) => type !== 'attachment' || topics.length === 0))
    topics.unshift({ heading: '', blocks: otherBlocks });
  return groupByKey(topics, ({ heading }) => foldText(heading));
}

/**
 * Returns the distinct headings of `body` that name a revision topic, in document order. The first
 * is empty if some content is under none of them.
 */
export function extractTopicHeadings(body: NoteDocument): string[] {
  return [...extractTopics(body).values()].map(([{ heading }]) => heading);
}

/** Returns the answer to the Lecture template's "Topic", or else the first specific heading. */
export function extractNoteTitle(body: NoteDocument): string | null {
  const root = buildSectionTree(body);
  const topicAnswer = root.subsections
    .find(({ heading }) => heading === 'Topic')
    ?.blocks.find(isContentBlock);
  if (topicAnswer?.type === 'paragraph') return collapseWhitespace(getPlainText(topicAnswer));
  const headings = listOwnSections(root)
    .flatMap((section) => [section, ...listOwnSections(section)])
    .filter(({ isClassDivider }) => !isClassDivider)
    .map(({ heading }) => heading);
  return headings.find((heading) => !GENERIC_HEADINGS.has(heading.toLowerCase())) ?? null;
}

function listLines(topics: readonly NoteTopic[]): string[] {
  return topics
    .flatMap(({ blocks }) => blocks)
    .flatMap((block) => getAssetId(block) || getPlainText(block).split('\n'))
    .filter(Boolean);
}

/**
 * Returns the key in `body` of the topic that had `headingKey` in `previousBody`, or null if it was
 * removed. A new heading above any line of that topic is a rename.
 */
export function findCurrentHeadingKey(
  headingKey: string,
  previousBody: NoteDocument,
  body: NoteDocument,
): string | null {
  const topics = extractTopics(body);
  if (topics.has(headingKey)) return headingKey;

  const previousTopics = extractTopics(previousBody);
  const previousLines = new Set(listLines(previousTopics.get(headingKey) ?? []));
  for (const [key, entries] of topics) {
    if (!previousTopics.has(key) && listLines(entries).some((line) => previousLines.has(line)))
      return key;
  }
  return null;
}
