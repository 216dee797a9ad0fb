const SIGNIFICANT_DECIMAL_COUNT = 8;

/** Returns 70 for 69.99999999999999. Apply it before comparing or rounding a computed value. */
export function removeFloatError(value: number): number {
  return Number(value.toFixed(SIGNIFICANT_DECIMAL_COUNT));
}

export function roundDown(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.floor(removeFloatError(value * factor)) / factor;
}
