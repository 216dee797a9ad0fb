/** Shared by the instructions, the prompt and the output. */
export const LANGUAGE_MODEL_CONTEXT_TOKEN_COUNT = 4096;

export interface GenerationRequest {
  instructions: string;
  prompt: string;
  /** A JSON Schema whose root is an object. */
  schema: Record<string, unknown>;
}

/** The system's on-device model. */
export interface LanguageModel {
  isAvailable(): Promise<boolean>;
  /** Returns unvalidated JSON text. Rejects on a refusal or an exceeded context. It has no timeout. */
  generateJson(request: GenerationRequest): Promise<string>;
}
