/** Numbers below this have no thousands separator, so that a year stays "2024". */
const MIN_GROUPED_MAGNITUDE = 10_000;

/** Returns, for example, "−3.5", "2024" or "12,000". */
export function formatChartNumber(value: number): string {
  const useGrouping = Math.abs(value) >= MIN_GROUPED_MAGNITUDE;
  return value
    .toLocaleString('en-GB', { useGrouping, maximumSignificantDigits: 12 })
    .replace('-', '−');
}
