/** A failed query's own message quotes its parameters, which can hold any text of a note. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}
