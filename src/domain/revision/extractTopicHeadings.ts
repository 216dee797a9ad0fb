import { groupByKey } from '../collections';
import { getPlainText } from '../document/documentText';
import { getHeadingLevel, getStringAttribute } from '../document/nodeAttributes';
import type { DocumentNode, NoteDocument } from '../document/noteDocument';
import { STUDY_TEMPLATES } from '../templates/studyTemplates';
import { SUBJECT_TEMPLATES } from '../templates/subjectTemplates';
import type { NoteTemplate } from '../templates/template';
import { collapseWhitespace, foldText } from '../text/normalizeText';

/** A note with this many headings of one subject template was made from it. */
const MIN_TEMPLATE_HEADING_COUNT = 3;

interface Section {
  heading: string;
  level: number;
  hasPrompt: boolean;
  /** Includes the content of `subsections`. */
  hasContent: boolean;
  subsections: Section[];
}

function listHeadings({ sections }: NoteTemplate): string[] {
  return sections.map(([heading]) => heading.toLowerCase());
}

const STUDY_HEADINGS = new Set(STUDY_TEMPLATES.flatMap(listHeadings));
const SUBJECT_HEADING_LISTS = Object.values(SUBJECT_TEMPLATES).flat().map(listHeadings);

function isContentBlock({ type, content }: DocumentNode): boolean {
  return type === 'paragraph' ? Boolean(content?.length) : type !== 'horizontalRule';
}

function buildOutline(body: NoteDocument): Section[] {
  const outline: Section[] = [];
  let ancestors: Section[] = [];
  for (const block of body.content) {
    if (block.type === 'heading') {
      const heading = collapseWhitespace(getPlainText(block));
      const section: Section = {
        heading,
        level: getHeadingLevel(block),
        hasPrompt: false,
        hasContent: false,
        subsections: [],
      };
      ancestors = ancestors.filter(({ level }) => level < section.level);
      (ancestors.at(-1)?.subsections ?? outline).push(section);
      ancestors.push(section);
      continue;
    }
    for (const section of ancestors) {
      section.hasContent ||= isContentBlock(block);
      section.hasPrompt ||= Boolean(getStringAttribute(block, 'prompt'));
    }
  }
  return outline;
}

/** A subject template's heading, such as "Remedies", can also be a topic that the student typed. */
function isTemplateSection(
  { heading, hasPrompt }: Section,
  siblingHeadings: ReadonlySet<string>,
): boolean {
  const text = heading.toLowerCase();
  if (STUDY_HEADINGS.has(text)) return true;
  return SUBJECT_HEADING_LISTS.filter((headings) => headings.includes(text)).some(
    (headings) =>
      hasPrompt ||
      headings.filter((other) => siblingHeadings.has(other)).length >= MIN_TEMPLATE_HEADING_COUNT,
  );
}

/** Returns the outermost sections that the student both named and wrote in. */
function listOwnSections(sections: readonly Section[]): Section[] {
  const siblingHeadings = new Set(sections.map(({ heading }) => heading.toLowerCase()));
  return sections
    .filter(({ hasContent }) => hasContent)
    .flatMap((section) =>
      section.heading === '' || isTemplateSection(section, siblingHeadings)
        ? listOwnSections(section.subsections)
        : [section],
    );
}

/** Returns the distinct headings of `body` that name a revision topic, in document order. */
export function extractTopicHeadings(body: NoteDocument): string[] {
  const sections = listOwnSections(buildOutline(body));
  const subsections = sections.flatMap((section) => listOwnSections(section.subsections));
  const hasTitleHeading = sections.length === 1 && subsections.length > 1;
  const headings = (hasTitleHeading ? subsections : sections).map(({ heading }) => heading);
  return [...groupByKey(headings, foldText).values()].map(([heading]) => heading);
}
