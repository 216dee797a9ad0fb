import {
  type GenerationRequest,
  LANGUAGE_MODEL_CONTEXT_TOKEN_COUNT,
  type LanguageModel,
} from '@/services/LanguageModel';

const CHARACTERS_PER_TOKEN = 3;

export class FakeLanguageModel implements LanguageModel {
  readonly requests: GenerationRequest[] = [];
  /** The model is unavailable, as on most phones, until this is set. */
  generateResponse: ((request: GenerationRequest) => Promise<string>) | null = null;

  async isAvailable(): Promise<boolean> {
    return this.generateResponse !== null;
  }

  async generateJson(request: GenerationRequest): Promise<string> {
    if (!this.generateResponse) throw new Error('The language model is unavailable');
    this.requests.push(request);
    const response = await this.generateResponse(request);
    const characterCount = request.instructions.length + request.prompt.length + response.length;
    const tokenCount = Math.ceil(characterCount / CHARACTERS_PER_TOKEN);
    if (tokenCount > LANGUAGE_MODEL_CONTEXT_TOKEN_COUNT) {
      throw new Error(
        `tokenCount must be at most ${LANGUAGE_MODEL_CONTEXT_TOKEN_COUNT}, received ${tokenCount}`,
      );
    }
    return response;
  }
}
