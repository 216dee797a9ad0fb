import { isWrittenWork, type WorkKind } from '../../plans/plan';
import { type Deliverable, isQuestion, nameAsQuestion } from '../deliverables/deliverable';
import { isPreparation } from '../deliverables/findWording';
import { toMidSentenceCase } from '../text/toMidSentenceCase';
import { createPhrasePattern } from '../vocabulary/wordLists';
import { findArtifactNoun, hasWorkNoun, WORK_NOUN_LISTS } from '../vocabulary/workNouns';

/** "Give a ten-minute talk" */
const TALK_VERB_PATTERN = /^(?:give|deliver)\b/i;

/** True for "Write an essay on…", which is the whole assignment and not one of its steps. */
export function isWholeWork(deliverable: Deliverable, workKind: WorkKind): boolean {
  const isTalk = workKind === 'presentation' && TALK_VERB_PATTERN.test(deliverable.text);
  if (deliverable.isListed || !(isWrittenWork(workKind) || isTalk)) return false;
  const noun = findArtifactNoun(deliverable.text);
  if (noun === null) return false;
  if (noun === 'report' && workKind === 'lab') return true;
  const text = deliverable.text.toLowerCase();
  return createPhrasePattern(WORK_NOUN_LISTS[workKind]).test(
    text.slice(0, text.indexOf(noun) + noun.length),
  );
}

/** True if the brief's own steps make up the main work. */
export function hasMultipleMainTasks(deliverables: readonly Deliverable[]): boolean {
  return deliverables.filter(isMainWork).length > 1;
}

export function isMainWork(deliverable: Deliverable): boolean {
  const { activity, isListed } = deliverable;
  const precedesDrafting = activity === 'research' || (activity === 'outline' && !isListed);
  return !isPreparation(deliverable) && !precedesDrafting && !isScheduledAfterMainWork(deliverable);
}

const FINAL_SECTION_PATTERN =
  /^(?:an? |the )?(?:abstract|executive summary|(?:list of )?references|reference list|bibliography|works cited|literature cited)\b/i;

/** True for a section that can only be written once the rest is drafted. */
export function isFinalSection({ text }: Deliverable): boolean {
  return FINAL_SECTION_PATTERN.test(text);
}

/** True for a final section, or for something that is handed in beside the work: "a cover letter". */
export function isScheduledAfterMainWork(deliverable: Deliverable): boolean {
  const { isListed, activity, text } = deliverable;
  const noun = isListed || activity !== null ? null : findArtifactNoun(text);
  return isFinalSection(deliverable) || (noun !== null && noun !== 'proposal' && noun !== 'plan');
}

/** A lone essay question is answered by the whole work, so its own step is to understand it. */
function convertToPreparation(deliverable: Deliverable): Deliverable {
  const { activity, text } = deliverable;
  const isEssayQuestion =
    activity === 'question' || (activity === 'write' && !/^write/i.test(text));
  if (!isEssayQuestion) return deliverable;
  return {
    ...deliverable,
    text: `Unpack: ${toMidSentenceCase(text)}`,
    activity: 'choose',
    wordCount: null,
    pageCount: null,
  };
}

/** The practical tasks that would only prepare an essay are the main work of a project. */
function convertToMainWork(deliverable: Deliverable): Deliverable {
  return deliverable.activity === 'prepare' ? { ...deliverable, activity: 'other' } : deliverable;
}

const MAIN_ARTIFACT_PATTERN = createPhrasePattern(WORK_NOUN_LISTS.project);
const USES_MAIN_ARTIFACT_PATTERN = createPhrasePattern('demo*, evaluat*, test*, reflect*');

/** True for a sentence such as "Build a prototype…", which is most of a project's work. */
export function isMainArtifactTask({ isListed, text }: Deliverable): boolean {
  return !isListed && MAIN_ARTIFACT_PATTERN.test(findArtifactNoun(text) ?? '');
}

/** Moves the main artifact's task after the planning tasks and before the presentation tasks. */
function moveMainArtifactTask(deliverables: readonly Deliverable[]): readonly Deliverable[] {
  const others = deliverables.filter((deliverable) => !isMainArtifactTask(deliverable));
  const isDivided = others.some(
    ({ activity, isListed, text }) =>
      isListed && (activity === 'build' || (activity === null && !hasWorkNoun(text))),
  );
  // Its features are the steps.
  if (isDivided) return others;
  const index = others.findIndex(({ text }) => USES_MAIN_ARTIFACT_PATTERN.test(text));
  if (index === -1) return deliverables;
  return [
    ...others.slice(0, index),
    ...deliverables.filter(isMainArtifactTask),
    ...others.slice(index),
  ];
}

/** Applies the rules that depend on the kind of work. */
export function adaptDeliverables(
  deliverables: readonly Deliverable[],
  workKind: WorkKind,
): readonly Deliverable[] {
  if (workKind === 'problemSet' && !deliverables.some(isQuestion))
    return deliverables.map(nameAsQuestion);
  if (workKind === 'project') return moveMainArtifactTask(deliverables.map(convertToMainWork));
  return isWrittenWork(workKind) && !hasMultipleMainTasks(deliverables)
    ? deliverables.map(convertToPreparation)
    : deliverables;
}
