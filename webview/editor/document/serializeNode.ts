import type { Mark, Node } from '@tiptap/pm/model';

import {
  type DocumentMark,
  type DocumentNode,
  MARK_TYPES,
  NODE_TYPES,
  type NoteDocument,
} from '@/domain/document/noteDocument';

function getTypeName<Name extends string>({ type }: Node | Mark, names: readonly Name[]): Name {
  const name = names.find((candidate) => candidate === type.name);
  if (!name) throw new Error(`type must be one of ${names.join(', ')}, received ${type.name}`);
  return name;
}

function serializeAttributes({ attrs, type }: Node | Mark): Pick<DocumentNode, 'attrs'> {
  const entries = Object.entries(attrs).filter(
    ([name, value]) => value !== type.spec.attrs?.[name]?.default,
  );
  return entries.length > 0 ? { attrs: Object.fromEntries(entries) } : {};
}

function serializeMark(mark: Mark): DocumentMark {
  return { type: getTypeName(mark, MARK_TYPES), ...serializeAttributes(mark) };
}

/** Unlike `node.toJSON()`, omits attributes that have their default value. */
export function serializeNode(node: Node): DocumentNode {
  const result: DocumentNode = {
    type: getTypeName(node, NODE_TYPES),
    ...serializeAttributes(node),
  };
  if (node.isText) result.text = node.text;
  if (node.marks.length > 0) result.marks = node.marks.map(serializeMark);
  if (node.childCount > 0) result.content = node.children.map(serializeNode);
  return result;
}

export function serializeDocument(doc: Node): NoteDocument {
  return { type: 'doc', content: doc.children.map(serializeNode) };
}
