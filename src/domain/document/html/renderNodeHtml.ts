import escapeHtml from 'escape-html';

import { getListMarkerStyle } from './listMarkerStyle';
import { getMinTableWidth, type PrintedTable, splitTableForPrint } from './printedTables';
import { renderTextHtml, wrapInMarks } from './renderTextHtml';
import { getNumericColumnsAttribute } from '../../chart/numericColumns';
import { formatByteCount } from '../../text/fileText';
import { getPlainText, getTableRows } from '../documentText';
import {
  getAssetId,
  getBooleanAttribute,
  getChartType,
  getHeadingLevel,
  getNumberAttribute,
  getStringAttribute,
} from '../nodeAttributes';
import type { DocumentNode } from '../noteDocument';

export interface HtmlResources {
  /** Returns the trusted HTML of a formula, or of a table's chart. */
  getEmbedHtml: (node: DocumentNode) => string;
  /** Returns a `data:` URL, null if the file is missing, or undefined while it loads. */
  getImageSource: (assetId: string) => string | null | undefined;
  /** Lays tables out for paper, where they cannot scroll. */
  isPrint?: boolean;
}

const CONTAINER_TAGS = {
  blockquote: 'blockquote',
  bulletList: 'ul',
  listItem: 'li',
  tableRow: 'tr',
  tableHeader: 'th',
  tableCell: 'td',
};

function renderChildren({ content = [] }: DocumentNode, resources: HtmlResources): string {
  return content.map((child) => renderNodeHtml(child, resources)).join('');
}

function renderEmptyParagraph(paragraph: DocumentNode): string {
  const prompt = getStringAttribute(paragraph, 'prompt');
  return prompt
    ? `<p class="is-empty" data-prompt="${escapeHtml(prompt)}"><br></p>`
    : '<p><br></p>';
}

function renderOrderedList(list: DocumentNode, content: string): string {
  const start = getNumberAttribute(list, 'start') ?? 1;
  const style = getListMarkerStyle(start, list.content?.length ?? 0);
  return `<ol start="${start}" style="${style}">${content}</ol>`;
}

function renderTaskItem(item: DocumentNode, content: string): string {
  const isChecked = getBooleanAttribute(item, 'checked');
  const checkbox = `<input type="checkbox" aria-label="Done" disabled${isChecked ? ' checked' : ''}>`;
  return `<li data-checked="${isChecked}"><label>${checkbox}</label><div>${content}</div></li>`;
}

function renderScrollingGrid(table: DocumentNode, resources: HtmlResources): string {
  const numericColumns = getNumericColumnsAttribute(getTableRows(table));
  const body = `<tbody>${renderChildren(table, resources)}</tbody>`;
  // tabindex lets a keyboard scroll a wide table.
  return `<div class="table-scroll" tabindex="0"><table data-numeric-columns="${numericColumns}">${body}</table></div>`;
}

function renderPrintedGrid(table: PrintedTable, resources: HtmlResources): string {
  const [headerRow = '', ...bodyRows] = table.rows.map((cells, rowIndex) => {
    const tag = rowIndex === 0 ? 'th' : 'td';
    const cellsHtml = cells.map(
      (cell, index) =>
        `<${tag} style="--column-width:${table.minWidths[index]}em">${renderChildren(cell, resources)}</${tag}>`,
    );
    return `<tr>${cellsHtml.join('')}</tr>`;
  });
  const numericColumns = getNumericColumnsAttribute(
    table.rows.map((cells) => cells.map(getPlainText)),
  );
  const attributes = `data-numeric-columns="${numericColumns}" style="--table-width:${getMinTableWidth(table)}"`;
  return `<div class="printed-table"><table ${attributes}><thead>${headerRow}</thead><tbody>${bodyRows.join('')}</tbody></table></div>`;
}

function renderTable(table: DocumentNode, resources: HtmlResources): string {
  const grids = resources.isPrint
    ? splitTableForPrint(table).map((part) => renderPrintedGrid(part, resources))
    : [renderScrollingGrid(table, resources)];
  const chart = getChartType(table)
    ? `<figure class="chart"><div class="chart-content">${resources.getEmbedHtml(table)}</div></figure>`
    : '';
  return `<div class="table-block">${grids.join('')}${chart}</div>`;
}

function renderImage(image: DocumentNode, resources: HtmlResources): string {
  const assetId = getAssetId(image);
  const source = resources.getImageSource(assetId);
  if (source === null) return '<figure class="image is-missing">This picture is missing</figure>';

  const attributes = Object.entries({
    'data-asset-id': assetId,
    src: source,
    alt: getPlainText(image) || 'Picture',
    width: getNumberAttribute(image, 'width'),
    height: getNumberAttribute(image, 'height'),
  }).flatMap(([name, value]) => (value ? `${name}="${escapeHtml(String(value))}"` : []));
  return `<figure class="image"><img ${attributes.join(' ')}></figure>`;
}

function renderAttachment(attachment: DocumentNode): string {
  const name = `<span class="attachment-name">${escapeHtml(getPlainText(attachment))}</span>`;
  const size = formatByteCount(getNumberAttribute(attachment, 'byteCount') ?? 0);
  return `<div class="attachment">${name}<span class="attachment-detail">PDF · ${size}</span></div>`;
}

/** Returns the markup that webview/renderer/note.css styles. All of the note's text is escaped. */
export function renderNodeHtml(node: DocumentNode, resources: HtmlResources): string {
  if (node.type === 'table') return renderTable(node, resources);
  const content = renderChildren(node, resources);
  switch (node.type) {
    case 'doc':
      return `<div class="note">${content}</div>`;
    case 'text':
      return renderTextHtml(node);
    case 'hardBreak':
      return '<br>';
    case 'horizontalRule':
      return '<hr>';
    case 'paragraph':
      return content ? `<p>${content}</p>` : renderEmptyParagraph(node);
    case 'heading':
      return content && `<h${getHeadingLevel(node)}>${content}</h${getHeadingLevel(node)}>`;
    case 'codeBlock':
      return `<pre><code>${content}</code></pre>`;
    case 'orderedList':
      return renderOrderedList(node, content);
    case 'taskList':
      return `<ul data-type="taskList">${content}</ul>`;
    case 'taskItem':
      return renderTaskItem(node, content);
    case 'flashcard':
    case 'flashcardSide':
      return `<div data-type="${node.type}">${content}</div>`;
    case 'image':
      return renderImage(node, resources);
    case 'attachment':
      return renderAttachment(node);
    case 'inlineMath':
      return wrapInMarks(`<span class="math-inline">${resources.getEmbedHtml(node)}</span>`, node);
    case 'blockMath':
      return `<div class="math-block" tabindex="0">${resources.getEmbedHtml(node)}</div>`;
    default:
      return `<${CONTAINER_TAGS[node.type]}>${content}</${CONTAINER_TAGS[node.type]}>`;
  }
}
