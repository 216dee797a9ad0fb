export interface IdGenerator {
  /** Returns a random UUID. */
  createId(): string;
}
