import { getPlainText, getTableRows } from '../document/documentText';
import type { DocumentNode, NodeType } from '../document/noteDocument';
import { capitalizeFirstLetter, formatCount } from '../text/formatText';

const NODE_NAMES: Partial<Record<NodeType, string>> = {
  table: 'table',
  image: 'picture',
  attachment: 'PDF',
};

/** Returns, for example, "Table", "2 pictures" or, for a mixture, "3 items". */
export function describeDeletedNodes(nodes: readonly DocumentNode[]): string {
  const [firstName, ...otherNames] = new Set(nodes.map(({ type }) => NODE_NAMES[type]));
  const name = firstName && otherNames.length === 0 ? firstName : 'item';
  return nodes.length === 1 ? capitalizeFirstLetter(name) : formatCount(nodes.length, name);
}

/** Returns a table's headings, a PDF's file name or an image's description, or else its type. */
export function getDeletedNodeTitle(node: DocumentNode): string {
  const text =
    node.type === 'table' ? getTableRows(node)[0]?.filter(Boolean).join(', ') : getPlainText(node);
  return text || describeDeletedNodes([node]);
}
