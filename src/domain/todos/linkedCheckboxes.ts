import { visitNodes } from '../document/documentContent';
import type { DocumentNode, NoteDocument } from '../document/noteDocument';

function getLinkedTodoId({ type, attrs }: DocumentNode): string | null {
  return type === 'taskItem' && typeof attrs?.todoId === 'string' ? attrs.todoId : null;
}

/** Returns the checked state of each linked checkbox by to-do id. The first of duplicates counts. */
export function getCheckboxStates(body: NoteDocument): Map<string, boolean> {
  const checkboxStates = new Map<string, boolean>();

  visitNodes(body, (node) => {
    const todoId = getLinkedTodoId(node);
    if (todoId !== null && !checkboxStates.has(todoId)) {
      checkboxStates.set(todoId, node.attrs?.checked === true);
    }
  });
  return checkboxStates;
}

/** Sets each linked checkbox from `checkboxStates`, and unlinks those that it does not contain. */
export function applyCheckboxStates(
  body: NoteDocument,
  checkboxStates: ReadonlyMap<string, boolean>,
): NoteDocument {
  function mapNode(node: DocumentNode): DocumentNode {
    const mappedNode = node.content ? { ...node, content: node.content.map(mapNode) } : node;
    const todoId = getLinkedTodoId(node);
    if (todoId === null) return mappedNode;

    const checked = checkboxStates.get(todoId);
    if (checked === undefined) return { ...mappedNode, attrs: { ...node.attrs, todoId: null } };
    return { ...mappedNode, attrs: { ...node.attrs, checked } };
  }

  return { ...body, content: body.content.map(mapNode) };
}
