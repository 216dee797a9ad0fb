import type { Computation } from '../computation';
import { classifyWork } from './facts/classifyWork';
import { type BriefDeadlines, type DateOptions, findDeadlines } from './facts/findDeadlines';
import { findTitle } from './facts/findTitle';
import { findWordCount } from './facts/findWordCount';
import { buildLineTree, flattenLines } from './parsing/briefLines';
import { parseBlocks } from './parsing/parseBlocks';
import { createLinePart } from './parts/describePart';
import { listSeries } from './parts/listSeries';
import { isChoice } from './parts/scoreSeries';
import { suggestLines } from './parts/suggestLines';
import type { BriefContent } from './steps/composeSteps';
import { parseWordCount } from './text/sizes';
import type { WorkOutline } from '../plans/plan';

export interface BriefAnalysis extends BriefDeadlines, BriefContent {
  title: string;
  /** The suggestion, for the student to correct. */
  outline: WorkOutline;
}

/** Reads a brief's lines and facts, and suggests its parts by rules. */
export function* analyzeBrief(
  briefText: string,
  dateOptions: DateOptions,
): Computation<BriefAnalysis> {
  const blocks = yield* parseBlocks(briefText);
  const rootLines = buildLineTree(blocks);
  yield;
  const series = listSeries(rootLines);
  yield;
  const lines = flattenLines(rootLines);
  const workKind = classifyWork(lines);
  yield;
  const partLines = suggestLines(lines, series, workKind);
  const partWordCounts = partLines.flatMap(({ fullText }) => parseWordCount(fullText) ?? []);
  yield;
  const deadlines = findDeadlines(blocks, dateOptions);
  yield;

  return {
    ...deadlines,
    title: findTitle(blocks, workKind),
    lines,
    hasChoice: series.some(isChoice),
    outline: {
      workKind,
      wordCount: findWordCount(blocks, partWordCounts),
      parts: partLines.map(createLinePart),
    },
  };
}
