import { type DocumentMark, type DocumentNode, MARK_TYPES, type MarkType } from '../noteDocument';
import { formatScriptText, type ScriptTag } from '../scriptText';

/** Collects inline nodes, applying the open marks and merging adjacent text with equal marks. */
export class InlineBuilder {
  readonly nodes: DocumentNode[] = [];
  /** The `<sub>` or `<sup>` that encloses the text being added. */
  scriptTag: ScriptTag | null = null;
  /** Marks of one type can nest, as in `**a **b** c**`. The innermost applies. */
  private readonly openMarks = new Map<MarkType, DocumentMark[]>();
  private activeMarks: DocumentMark[] = [];

  openMark(mark: DocumentMark): void {
    const stack = this.openMarks.get(mark.type) ?? [];
    stack.push(mark);
    this.openMarks.set(mark.type, stack);
    this.updateActiveMarks();
  }

  /** Returns false if no mark of `markType` is open. */
  closeMark(markType: MarkType): boolean {
    const closedMark = this.openMarks.get(markType)?.pop();
    this.updateActiveMarks();
    return closedMark !== undefined;
  }

  addText(source: string, marks: DocumentMark[] = this.activeMarks): void {
    if (!source) return;
    const text = this.scriptTag ? formatScriptText(source, this.scriptTag) : source;
    const previousNode = this.nodes.at(-1);
    const hasEqualMarks = JSON.stringify(previousNode?.marks ?? []) === JSON.stringify(marks);
    if (previousNode?.type === 'text' && hasEqualMarks) previousNode.text += text;
    else this.nodes.push(marks.length > 0 ? { type: 'text', text, marks } : { type: 'text', text });
  }

  /** A formula keeps only a highlight, which makes it a flashcard. */
  addMath(latex: string): void {
    const marks = this.activeMarks.filter(({ type }) => type === 'highlight');
    this.nodes.push({ type: 'inlineMath', attrs: { latex }, ...(marks.length > 0 && { marks }) });
  }

  private updateActiveMarks(): void {
    this.activeMarks = MARK_TYPES.flatMap((markType) => this.openMarks.get(markType)?.at(-1) ?? []);
  }
}
