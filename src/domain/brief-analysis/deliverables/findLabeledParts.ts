import { groupByKey } from '../../collections';
import { flattenOutline, type OutlineNode } from '../parsing/buildOutline';
import { getSectionRole } from '../parsing/sectionRole';

function listOutermostParts(nodes: readonly OutlineNode[]): OutlineNode[] {
  // Beside "Section 2: Task description", every "Section" is one of the brief's own.
  const hasOwnSections = nodes.some(
    (node) => node.part?.noun === 'Section' && getSectionRole(node) !== 'subject',
  );
  return nodes.flatMap((node) => {
    const isPart = node.part !== null && !(hasOwnSections && node.part.noun === 'Section');
    return isPart && getSectionRole(node) === 'subject'
      ? [node]
      : listOutermostParts(node.children);
  });
}

function getTextLength(node: OutlineNode): number {
  return flattenOutline([node]).reduce((length, { text }) => length + text.length, 0);
}

/** Returns the outermost nodes labelled "Part A", "Task 2" and so on, if there are several. */
export function findLabeledParts(nodes: readonly OutlineNode[]): OutlineNode[] {
  const occurrences = groupByKey(listOutermostParts(nodes), ({ part }) => part?.name.toLowerCase());
  // A part is often listed in an overview too. Its longest occurrence is the definition.
  const parts = [...occurrences.values()].map((group) =>
    group
      .map((node) => ({ node, length: getTextLength(node) }))
      .reduce((longest, entry) => (entry.length > longest.length ? entry : longest)),
  );
  const [onlyPart] = parts;
  if (onlyPart && parts.length === 1) return findLabeledParts(onlyPart.node.children);
  return parts.map(({ node }) => node);
}
