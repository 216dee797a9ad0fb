/** Returns a VEVENT with the given content `lines`. */
export function buildIcsEvent(...lines: string[]): string {
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

/** Returns an iCalendar file with the given content lines and components. */
export function buildIcsText(...contents: string[]): string {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...contents, 'END:VCALENDAR', ''].join('\r\n');
}
