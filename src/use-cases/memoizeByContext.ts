import type { AppContext } from './AppContext';

/** Returns a getter for in-memory state that is created once for each app instance. */
export function memoizeByContext<Value>(createValue: () => Value): (context: AppContext) => Value {
  const values = new WeakMap<AppContext, Value>();
  return (context) => {
    const value = values.get(context) ?? createValue();
    values.set(context, value);
    return value;
  };
}
