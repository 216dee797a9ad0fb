import { listPartWordCounts } from './deliverables/deliverable';
import { findDeliverables } from './deliverables/findDeliverables';
import { selectTaskSections } from './deliverables/selectTaskSections';
import { classifyWork } from './facts/classifyWork';
import { type BriefDeadlines, type DateOptions, findDeadlines } from './facts/findDeadlines';
import { findSourceCount, findTitle, findTopic } from './facts/findSubject';
import { findWordCount } from './facts/findWordCount';
import { findWorkloadMinutes } from './facts/findWorkloadMinutes';
import type { Block } from './parsing/block';
import { buildOutline, flattenOutline } from './parsing/buildOutline';
import { parseBlocks } from './parsing/parseBlocks';
import type { StepDraft, WorkKind } from '../plans/plan';
import { isWholeWork } from './steps/adaptDeliverables';
import { composeSteps } from './steps/composeSteps';
import { scaleToWorkload } from './steps/estimateMinutes';
import { linkInterimDeadlines } from './steps/linkInterimDeadlines';

export interface BriefAnalysis extends BriefDeadlines {
  title: string;
  workKind: WorkKind;
  wordCount: number | null;
  /** The brief without its policy and rubrics. It is all that a language model receives. */
  taskText: string;
  steps: StepDraft[];
}

function joinBlocks(blocks: readonly Block[]): string {
  return blocks.map(({ marker, text }) => (marker?.text ?? '') + text).join('\n');
}

/** The rule-based planner: reads a brief's facts and proposes its steps. */
export function analyzeBrief(briefText: string, dateOptions: DateOptions): BriefAnalysis {
  const blocks = parseBlocks(briefText);
  const taskOutline = selectTaskSections(buildOutline(blocks));
  const taskBlocks = flattenOutline(taskOutline);
  const deliverables = findDeliverables(taskOutline);

  const workType = classifyWork(blocks, deliverables);
  const parts = deliverables.filter((deliverable) => !isWholeWork(deliverable, workType.workKind));
  const wordCount = findWordCount(blocks, listPartWordCounts(parts));
  const topic = workType.workKind === 'problemSet' ? null : findTopic(taskBlocks);
  const deadlines = findDeadlines(blocks, dateOptions);

  const steps = composeSteps(parts, {
    ...workType,
    topic,
    wordCount,
    sourceCount: findSourceCount(blocks),
    text: joinBlocks(blocks),
  });
  return {
    ...deadlines,
    title: findTitle(blocks, workType.workNoun, topic),
    workKind: workType.workKind,
    wordCount,
    taskText: joinBlocks(taskBlocks),
    steps: linkInterimDeadlines(
      scaleToWorkload(steps, findWorkloadMinutes(blocks)),
      deadlines.interimDeadlines,
    ),
  };
}
