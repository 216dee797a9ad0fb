// The record of a class series holds the room, move and cancellation of each Wednesday, by date.
import { addCalendarDays } from '@/domain/calendar/calendarDate';

export const WEDNESDAYS = Array.from({ length: 156 }, (_, index) =>
  addCalendarDays('2026-01-07', 7 * index),
);

/** Returns the `classesByDate` of a stored series. Overlapping segments give a joined location. */
export function readClassesByDate({ segments, movedClasses, cancelledDates }) {
  const entries = WEDNESDAYS.flatMap((date) => {
    const locations = segments
      .filter(
        ({ startDate, endDate }) =>
          (!startDate || startDate <= date) && (!endDate || date < endDate),
      )
      .map(({ location }) => location);
    const record = {
      location: locations.join(),
      movedLocation: movedClasses[date]?.location ?? null,
      isCancelled: cancelledDates.includes(date),
    };
    return locations.length > 0 ? [[date, record]] : [];
  });
  return Object.fromEntries(entries);
}
