import { sum } from 'd3-array';

import { mapInSteps } from '@/domain/computation';
import type { HtmlResources } from '@/domain/document/html/renderNodeHtml';

import type { AppContext } from '../AppContext';
import { loadPdfImages, MAX_HTML_BYTE_COUNT } from './loadPdfImages';
import { runInTimeSlices, type TaskOptions } from '../runInTimeSlices';

const EMPTY_IMAGE_SOURCE = 'data:,';
/** Each image in a batch has room for a data URL of about this size. */
const RESERVED_IMAGE_BYTE_COUNT = 250_000;
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** A note's text, or one page of its drawing. */
export interface PrintSection {
  renderHtml: (getImageSource: HtmlResources['getImageSource']) => string;
  /** Has one item for each occurrence of an image. */
  assetIds: string[];
  /** The size of the HTML without its images. */
  markupByteCount: number;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createPrintSection(renderHtml: PrintSection['renderHtml']): PrintSection {
  const assetIds: string[] = [];
  const markup = renderHtml((assetId) => {
    assetIds.push(assetId);
    return EMPTY_IMAGE_SOURCE;
  });
  return { renderHtml, assetIds, markupByteCount: countBytes(markup) };
}

function estimateByteCount({ markupByteCount, assetIds }: PrintSection): number {
  return markupByteCount + assetIds.length * RESERVED_IMAGE_BYTE_COUNT;
}

/** Prints sections in order, to as many temporary PDFs as the printer's size limit requires. */
export class BatchPrinter {
  readonly outputPaths: string[] = [];
  private readonly sections: PrintSection[] = [];
  private readonly emptyHtmlByteCount: number;

  constructor(
    private readonly context: AppContext,
    private readonly headHtml: string,
  ) {
    this.emptyHtmlByteCount = countBytes(this.joinHtml([]));
  }

  /** Keeps `sections` in one PDF. Prints the earlier sections first if there is no room for them. */
  async addSections(sections: readonly PrintSection[], signal?: AbortSignal): Promise<void> {
    const byteCount =
      this.emptyHtmlByteCount + sum([...this.sections, ...sections], estimateByteCount);
    if (byteCount >= MAX_HTML_BYTE_COUNT && this.sections.length > 0)
      await this.printBatch({ signal });
    this.sections.push(...sections);
  }

  /** Prints the sections that were added since the previous batch. */
  async printBatch(task: TaskOptions): Promise<void> {
    const { deviceSettings, fileStorage, printer } = this.context.services;
    const sections = this.sections.splice(0);
    const sources = await loadPdfImages(
      this.context,
      sections.flatMap(({ assetIds }) => assetIds),
      this.emptyHtmlByteCount + sum(sections, ({ markupByteCount }) => markupByteCount),
      task,
    );
    const fragments = await runInTimeSlices(
      mapInSteps(sections, ({ renderHtml }) => renderHtml((assetId) => sources.get(assetId))),
      { signal: task.signal },
    );
    const isLetterRegion = LETTER_REGION_CODES.includes(deviceSettings.getRegionCode() ?? '');
    const path = fileStorage.createTemporaryPath('batch.pdf');
    await printer.writePdf(this.joinHtml(fragments), path, isLetterRegion ? 'letter' : 'a4');
    this.outputPaths.push(path);
  }

  private joinHtml(fragments: readonly string[]): string {
    return `<!doctype html><html lang="en-GB"><head>${this.headHtml}</head><body>${fragments.join('')}</body></html>`;
  }
}
