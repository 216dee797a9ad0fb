import type { Token } from 'markdown-it';

import { convertFlashcardLines } from './convertFlashcardLines';
import { convertInlineTokens } from './convertInlineTokens';
import { isLanguageName } from './escapeMarkdown';
import { CHART_TYPES } from '../../chart/chartType';
import { createParagraph } from '../documentContent';
import { assertNestingDepth } from '../inputLimits';
import { MAX_HEADING_LEVEL } from '../nodeAttributes';
import type { DocumentNode } from '../noteDocument';

/** An opening token with the tokens up to its closing token, or a token that has no content. */
interface TokenTree {
  token: Token;
  children: TokenTree[];
}

function buildTokenTrees(tokens: readonly Token[]): TokenTree[] {
  const roots: TokenTree[] = [];
  const ancestors: TokenTree[] = [];
  for (const token of tokens) {
    if (token.nesting < 0) {
      ancestors.pop();
      continue;
    }
    const tree: TokenTree = { token, children: [] };
    (ancestors.at(-1)?.children ?? roots).push(tree);
    if (token.nesting > 0) ancestors.push(tree);
  }
  return roots;
}

function convertTextBlock({ children }: TokenTree, block: DocumentNode): DocumentNode {
  const content = convertInlineTokens(children[0]?.token.children ?? []);
  return content.length > 0 ? { ...block, content } : block;
}

function createCodeNode(text: string, language: string): DocumentNode {
  if (language === 'math') return { type: 'blockMath', attrs: { latex: text } };
  return {
    type: 'codeBlock',
    ...(language ? { attrs: { language } } : {}),
    ...(text ? { content: [{ type: 'text', text }] } : {}),
  };
}

/** An info string with more than a language, such as "python main.py", becomes a caption. */
function convertCode({ content, info }: Token): DocumentNode[] {
  const text = content.endsWith('\n') ? content.slice(0, -1) : content;
  const caption = info.trim();
  const [firstWord = ''] = caption.split(' ');
  const language = isLanguageName(firstWord) ? firstWord : '';
  const node = createCodeNode(text, language);
  return caption === language ? [node] : [createParagraph(caption), node];
}

function convertTable({ children }: TokenTree, nextToken: Token | undefined): DocumentNode {
  const rows = children.flatMap((section) => section.children);
  const content = rows.map<DocumentNode>((row) => ({
    type: 'tableRow',
    content: row.children.map((cell) => ({
      type: cell.token.tag === 'th' ? 'tableHeader' : 'tableCell',
      content: [convertTextBlock(cell, createParagraph())],
    })),
  }));
  const attrs = Object.fromEntries(nextToken?.type === 'chart' ? (nextToken.attrs ?? []) : []);
  const hasChart = CHART_TYPES.some((type) => type === attrs.chartType);
  return hasChart ? { type: 'table', attrs, content } : { type: 'table', content };
}

/** A checkbox's own line is never a flashcard. */
function convertItemBlocks({ token, children }: TokenTree, depth: number): DocumentNode[] {
  const [firstChild, ...laterChildren] = children;
  const isTask = typeof token.meta?.isChecked === 'boolean';
  if (!isTask || firstChild?.token.type !== 'paragraph_open') return convertBlocks(children, depth);
  return [convertTextBlock(firstChild, createParagraph()), ...convertBlocks(laterChildren, depth)];
}

function createListItem(token: Token, blocks: DocumentNode[]): DocumentNode {
  // The editor's schema requires an item to start with a paragraph.
  const content = blocks[0]?.type === 'paragraph' ? blocks : [createParagraph(), ...blocks];
  const checked = token.meta?.isChecked;
  return typeof checked === 'boolean'
    ? { type: 'taskItem', attrs: { checked }, content }
    : { type: 'listItem', content };
}

function createList(firstItem: DocumentNode, start: number | undefined): DocumentNode {
  const content = [firstItem];
  if (firstItem.type === 'taskItem') return { type: 'taskList', content };
  if (start === undefined) return { type: 'bulletList', content };
  return { type: 'orderedList', attrs: { start }, content };
}

/** Returns the numbers as written, except that a list with "1." on every item counts up. */
function getItemNumbers({ token, children }: TokenTree): number[] {
  if (token.tag === 'ul') return [];
  const numbers = children.map((item) => Number(item.token.info));
  return numbers.every((number) => number === 1) ? numbers.map((_, index) => index + 1) : numbers;
}

/** A checkbox replaces its item's marker, so `number` becomes text. */
function prependNumber(taskItem: DocumentNode, number: number): void {
  const paragraph = taskItem.content?.[0];
  if (!paragraph) return;
  paragraph.content = [{ type: 'text', text: `${number}. ` }, ...(paragraph.content ?? [])];
}

/** A note's list has one kind of item and consecutive numbers. Each such run becomes a list. */
function convertList(list: TokenTree, depth: number): DocumentNode[] {
  const numbers = getItemNumbers(list);
  const lists: DocumentNode[] = [];
  list.children.forEach((child, index) => {
    const blocks = convertItemBlocks(child, depth);
    // An item cannot start with a flashcard, so the flashcard replaces it.
    if (blocks[0]?.type === 'flashcard') {
      lists.push(...blocks);
      return;
    }
    const item = createListItem(child.token, blocks);
    const number = numbers[index];
    const isTask = item.type === 'taskItem';
    if (isTask && number !== undefined) prependNumber(item, number);

    const isConsecutive = isTask || number === undefined || numbers[index - 1] === number - 1;
    const currentItems = lists.at(-1)?.content;
    if (isConsecutive && currentItems?.[0]?.type === item.type) currentItems.push(item);
    else lists.push(createList(item, number));
  });
  return lists;
}

function convertBlocks(trees: readonly TokenTree[], depth: number): DocumentNode[] {
  assertNestingDepth(depth);
  return trees.flatMap((tree, index): DocumentNode | DocumentNode[] => {
    const { token, children } = tree;
    switch (token.type) {
      case 'paragraph_open':
        return (
          convertFlashcardLines(children[0]?.token.children ?? []) ??
          convertTextBlock(tree, createParagraph())
        );
      case 'heading_open': {
        const level = Math.min(Number(token.tag.slice(1)), MAX_HEADING_LEVEL);
        return convertTextBlock(tree, { type: 'heading', attrs: { level } });
      }
      case 'blockquote_open': {
        const blocks = convertBlocks(children, depth + 1);
        return { type: 'blockquote', content: blocks.length > 0 ? blocks : [createParagraph()] };
      }
      case 'bullet_list_open':
      case 'ordered_list_open':
        return convertList(tree, depth + 1);
      case 'fence':
      case 'code_block':
        return convertCode(token);
      case 'math_block':
        return { type: 'blockMath', attrs: { latex: token.content } };
      case 'table_open':
        return convertTable(tree, trees[index + 1]?.token);
      case 'hr':
        return { type: 'horizontalRule' };
      default:
        return [];
    }
  });
}

export function convertBlockTokens(tokens: readonly Token[]): DocumentNode[] {
  return convertBlocks(buildTokenTrees(tokens), 0);
}
