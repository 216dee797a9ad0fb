/** Planning is not gated until the paid tier exists. */
export function useEntitlement(): { isPlus: boolean; requirePlus: (action: () => void) => void } {
  return { isPlus: true, requirePlus: (action) => action() };
}
