/** True if `locale` reads 03/04 as 3 April. */
export function isDayBeforeMonth(locale: string): boolean {
  const options = { day: 'numeric', month: 'numeric' } as const;
  const text = new Date(2000, 10, 22, 12).toLocaleDateString(locale, options);
  return text.indexOf('22') <= text.indexOf('11');
}
