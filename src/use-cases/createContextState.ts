import type { AppContext } from './AppContext';

/** Returns a getter for in-memory state that is created once for each `AppContext`. */
export function createContextState<State extends object>(
  createState: () => State,
): (context: AppContext) => State {
  const states = new WeakMap<AppContext, State>();
  return (context) => {
    const state = states.get(context) ?? createState();
    states.set(context, state);
    return state;
  };
}
