import { type Context, createContext, use } from 'react';

/** Returns a context with no default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }

  return [context, useRequiredContext];
}
