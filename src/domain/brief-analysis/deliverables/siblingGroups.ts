import type { OutlineNode } from '../parsing/buildOutline';
import { getSectionRole } from '../parsing/sectionRole';

/** Nodes of one form under one parent: a list, a table, headings or labelled paragraphs. */
export interface SiblingGroup {
  members: [OutlineNode, ...OutlineNode[]];
  parent: OutlineNode | null;
  /** The paragraph before the first member, or else the parent's text. */
  leadIn: string;
}

/** Returns the text with which `heading` introduces the headings after it, if it does. */
function findHeadingLeadIn(heading: OutlineNode): string | null {
  const lastChild = heading.children.at(-1);
  if (lastChild)
    return lastChild.text.endsWith(':') && lastChild.children.length === 0 ? lastChild.text : null;
  return heading.text.endsWith(':') || getSectionRole(heading) === 'task' ? heading.text : null;
}

/** Returns the groups among `nodes`, which are the children of `parent`. */
export function listSiblingGroups(
  nodes: readonly OutlineNode[],
  parent: OutlineNode | null,
): SiblingGroup[] {
  const groups: SiblingGroup[] = [];
  const openGroups = new Map<string, SiblingGroup>();
  let leadIn = parent?.text ?? '';

  function addMember(node: OutlineNode): void {
    const form = node.marker ? `${node.kind} ${node.marker.style}` : node.kind;
    const openGroup = openGroups.get(form);
    if (openGroup) {
      openGroup.members.push(node);
      return;
    }
    const group: SiblingGroup = { members: [node], parent, leadIn };
    openGroups.set(form, group);
    groups.push(group);
  }

  /** A paragraph ends a list or a table, unless it only explains the first item. */
  function closeLists(): void {
    for (const [form, { members }] of openGroups) {
      if (form !== 'paragraph' && members.length > 1) openGroups.delete(form);
    }
  }

  for (const node of nodes) {
    if (node.kind !== 'paragraph' || node.label !== null) addMember(node);
    if (node.kind === 'item' || node.kind === 'row') continue;
    const text = node.kind === 'heading' ? findHeadingLeadIn(node) : node.text;
    if (text === null) continue;
    leadIn = text;
    if (node.kind === 'heading' || (text.endsWith(':') && node.label === null)) openGroups.clear();
    else closeLists();
  }
  return groups;
}
