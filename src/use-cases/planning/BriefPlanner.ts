import type { BriefAnalysis } from '@/domain/brief-analysis/analyzeBrief';
import {
  createModelOutputJsonSchema,
  createModelPrompt,
  MODEL_INSTRUCTIONS,
  parseModelParts,
} from '@/domain/brief-analysis/parts/modelParts';
import type { BriefPart } from '@/domain/plans/plan';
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

/** Suggests a brief's parts with the built-in model where it works, and by rules otherwise. */
export class BriefPlanner {
  constructor(
    private readonly languageModel: LanguageModel,
    private readonly diagnostics: DiagnosticsService,
  ) {}

  async suggestParts(analysis: BriefAnalysis): Promise<BriefPart[]> {
    try {
      const modelParts = await rejectAfterTimeout(this.generateParts(analysis), MODEL_TIMEOUT_MS);
      return modelParts ?? analysis.outline.parts;
    } catch (error) {
      this.diagnostics.reportError(error);
      return analysis.outline.parts;
    }
  }

  private async generateParts({ lines }: BriefAnalysis): Promise<BriefPart[] | null> {
    if (!(await this.languageModel.isAvailable())) return null;
    const response = await this.languageModel.generateJson({
      instructions: MODEL_INSTRUCTIONS,
      prompt: createModelPrompt(lines, MAX_PROMPT_LENGTH),
      schema: createModelOutputJsonSchema(),
    });
    return parseModelParts(JSON.parse(response), lines);
  }
}
