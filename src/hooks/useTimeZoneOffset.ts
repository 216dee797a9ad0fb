import { useNow } from '@/ui/TimeProvider';

/** Belongs in the key of every to-do query: the day of a timed deadline depends on the time zone. */
export function useTimeZoneOffset(): number {
  return useNow().getTimezoneOffset();
}
