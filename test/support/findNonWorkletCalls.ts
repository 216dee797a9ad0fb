/** Jest loads the web build of these, which has no worklets. Their native builds are worklets. */
const LIBRARY_WORKLET_NAMES = ['scheduleOnRN', 'cancelAnimation', 'withDecay', 'withTiming'];

/**
 * Returns the names of the plain functions that `value`, or a worklet that it captures, uses other
 * than through `scheduleOnRN`. Such a call throws on a phone's UI thread, but works in a browser.
 */
export function findNonWorkletCalls(value, visited = new Set()) {
  if (
    Object(value) !== value ||
    visited.has(value) ||
    value._isReanimatedSharedValue ||
    value.__typename__
  )
    return [];
  visited.add(value);

  return Object.entries(value.__closure ?? value).flatMap(([name, captured]) => {
    if (LIBRARY_WORKLET_NAMES.includes(name)) return [];
    if (typeof captured !== 'function' || captured.__workletHash)
      return findNonWorkletCalls(captured, visited);
    return value.__initData?.code.includes(`scheduleOnRN(${name}`) ? [] : [name];
  });
}
