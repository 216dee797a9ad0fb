/** Matches a decimal digit of any script, such as "7", "٧" or "৭". */
const DIGIT_PATTERN = /\p{Nd}/u;

/** Matches "٧", but not "7". */
const NON_ASCII_DIGIT_PATTERN = /(?![0-9])\p{Nd}/gu;

/** Unicode encodes the digits of each script consecutively, starting with zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zeroCodePoint = codePoint;
  while (DIGIT_PATTERN.test(String.fromCodePoint(zeroCodePoint - 1))) zeroCodePoint -= 1;
  return (codePoint - zeroCodePoint) % 10;
}

export function convertDigitsToAscii(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(getDigitValue(digit)));
}
