import { type Deliverable, nameAsQuestion } from '../deliverables/deliverable';
import { isPreparation } from '../deliverables/findDeliverables';
import { isWrittenWork, type WorkKind } from '../plan';
import { toMidSentenceCase } from './toMidSentenceCase';
import { createPhrasePattern } from '../vocabulary/wordLists';
import { findArtifactNoun, WORK_NOUN_LISTS } from '../vocabulary/workNouns';

/** True for "Write an essay on…", which is the whole assignment and not one of its steps. */
export function isWholeWork(deliverable: Deliverable, workKind: WorkKind): boolean {
  if (deliverable.isListed || !isWrittenWork(workKind)) return false;
  const noun = findArtifactNoun(deliverable.text);
  if (noun === null) return false;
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
  return !isPreparation(deliverable) && deliverable.activity !== 'research';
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

const PRODUCT_PATTERN = createPhrasePattern(WORK_NOUN_LISTS.project);
const USES_PRODUCT_PATTERN = createPhrasePattern('demo*, evaluat*, test*, reflect*');

/** True for a sentence such as "Build a prototype…", which is most of a project's work. */
export function isProductTask({ isListed, text }: Deliverable): boolean {
  return !isListed && PRODUCT_PATTERN.test(findArtifactNoun(text) ?? '');
}

/** A brief opens with its product, but that is built after the plans and before it is shown. */
function moveProductTask(deliverables: readonly Deliverable[]): readonly Deliverable[] {
  const others = deliverables.filter((deliverable) => !isProductTask(deliverable));
  const index = others.findIndex(({ text }) => USES_PRODUCT_PATTERN.test(text));
  if (index === -1) return deliverables;
  const isDivided = others.some(({ activity, isListed }) => activity === 'build' && isListed);
  const products = isDivided ? [] : deliverables.filter(isProductTask);
  return [...others.slice(0, index), ...products, ...others.slice(index)];
}

/** Applies the rules that depend on the kind of work. */
export function adaptDeliverables(
  deliverables: readonly Deliverable[],
  workKind: WorkKind,
): readonly Deliverable[] {
  if (workKind === 'problemSet') return deliverables.map(nameAsQuestion);
  if (workKind === 'project') return moveProductTask(deliverables);
  return isWrittenWork(workKind) && !hasMultipleMainTasks(deliverables)
    ? deliverables.map(convertToPreparation)
    : deliverables;
}
