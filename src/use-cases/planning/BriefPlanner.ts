import type { BriefAnalysis } from '@/domain/brief-analysis/analyzeBrief';
import {
  createModelOutputJsonSchema,
  truncateTaskText,
  MODEL_INSTRUCTIONS,
  parseModelSteps,
} from '@/domain/brief-analysis/modelSteps';
import { linkInterimDeadlines } from '@/domain/brief-analysis/steps/linkInterimDeadlines';
import type { StepDraft } from '@/domain/plans/plan';
import type { DiagnosticsService } from '@/services/DiagnosticsService';
import { LANGUAGE_MODEL_CONTEXT_TOKEN_COUNT, type LanguageModel } from '@/services/LanguageModel';

import { rejectAfterTimeout } from '../rejectAfterTimeout';

const MODEL_TIMEOUT_MS = 20_000;
/** Left free for the instructions, the schema and the output. */
const RESERVED_TOKEN_COUNT = 1500;
/** English averages about four. Three leaves a margin for numbers and tables. */
const CHARACTERS_PER_TOKEN = 3;
const MAX_PROMPT_LENGTH =
  (LANGUAGE_MODEL_CONTEXT_TOKEN_COUNT - RESERVED_TOKEN_COUNT) * CHARACTERS_PER_TOKEN;

/** Proposes steps with the built-in model where it works, and by rules otherwise. */
export class BriefPlanner {
  constructor(
    private readonly languageModel: LanguageModel,
    private readonly diagnostics: DiagnosticsService,
  ) {}

  async planSteps(analysis: BriefAnalysis): Promise<StepDraft[]> {
    try {
      const modelSteps = await rejectAfterTimeout(this.generateSteps(analysis), MODEL_TIMEOUT_MS);
      return modelSteps ?? analysis.steps;
    } catch (error) {
      this.diagnostics.reportError(error);
      return analysis.steps;
    }
  }

  private async generateSteps({
    taskText,
    interimDeadlines,
  }: BriefAnalysis): Promise<StepDraft[] | null> {
    if (taskText === '' || !(await this.languageModel.isAvailable())) return null;
    const response = await this.languageModel.generateJson({
      instructions: MODEL_INSTRUCTIONS,
      prompt: truncateTaskText(taskText, MAX_PROMPT_LENGTH),
      schema: createModelOutputJsonSchema(),
    });
    const steps = parseModelSteps(JSON.parse(response));
    return steps && linkInterimDeadlines(steps, interimDeadlines);
  }
}
