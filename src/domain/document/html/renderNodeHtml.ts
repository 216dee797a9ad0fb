import escapeHtml from 'escape-html';

import { getListMarkerStyle } from './listMarkerStyle';
import { renderTextHtml } from './renderTextHtml';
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
}

const CONTAINER_TAGS = {
  blockquote: 'blockquote',
  bulletList: 'ul',
  listItem: 'li',
  tableRow: 'tr',
  tableHeader: 'th',
  tableCell: 'td',
};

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

function renderTable(table: DocumentNode, content: string, resources: HtmlResources): string {
  const numericColumns = getNumericColumnsAttribute(getTableRows(table));
  const grid = `<table data-numeric-columns="${numericColumns}"><tbody>${content}</tbody></table>`;
  const chart = getChartType(table)
    ? `<figure class="chart"><div class="chart-content">${resources.getEmbedHtml(table)}</div></figure>`
    : '';
  // tabindex lets a keyboard scroll a wide table.
  return `<div class="table-block"><div class="table-scroll" tabindex="0">${grid}</div>${chart}</div>`;
}

function renderImage(image: DocumentNode, resources: HtmlResources): string {
  const assetId = getAssetId(image);
  const source = resources.getImageSource(assetId);
  if (source === null) return '<figure class="picture is-missing">This picture is missing</figure>';

  const attributes = Object.entries({
    'data-asset-id': assetId,
    src: source,
    alt: getPlainText(image) || 'Picture',
    width: getNumberAttribute(image, 'width'),
    height: getNumberAttribute(image, 'height'),
  }).flatMap(([name, value]) => (value ? `${name}="${escapeHtml(String(value))}"` : []));
  return `<figure class="picture"><img ${attributes.join(' ')}></figure>`;
}

function renderAttachment(attachment: DocumentNode): string {
  const name = `<span class="attachment-name">${escapeHtml(getPlainText(attachment))}</span>`;
  const size = formatByteCount(getNumberAttribute(attachment, 'byteCount') ?? 0);
  return `<div class="attachment">${name}<span class="attachment-detail">PDF · ${size}</span></div>`;
}

/** Returns the markup that webview/renderer/note.css styles. All of the note's text is escaped. */
export function renderNodeHtml(node: DocumentNode, resources: HtmlResources): string {
  const content = (node.content ?? []).map((child) => renderNodeHtml(child, resources)).join('');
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
    case 'table':
      return renderTable(node, content, resources);
    case 'image':
      return renderImage(node, resources);
    case 'attachment':
      return renderAttachment(node);
    case 'inlineMath':
      return `<span class="math-inline">${resources.getEmbedHtml(node)}</span>`;
    case 'blockMath':
      return `<div class="math-block" tabindex="0">${resources.getEmbedHtml(node)}</div>`;
    default:
      return `<${CONTAINER_TAGS[node.type]}>${content}</${CONTAINER_TAGS[node.type]}>`;
  }
}
