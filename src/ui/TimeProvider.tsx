import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';

import { type CalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import { createDateFormatter, type DateFormatter } from '@/domain/text/dateFormatter';
import { createRequiredContext } from '@/services/createRequiredContext';
import type { DeviceServices } from '@/services/Services';
import { useServices } from '@/services/ServicesContext';

const [NowContext, useNow] = createRequiredContext<Date>('NowContext');
const [TodayContext, useToday] = createRequiredContext<CalendarDate>('TodayContext');
const [DateFormatterContext, useDateFormatter] =
  createRequiredContext<DateFormatter>('DateFormatterContext');

/** `useNow` changes every minute and `useToday` at midnight. Both also update on foreground. */
export { useDateFormatter, useNow, useToday };

interface TimeState {
  now: Date;
  locale: string;
  is12HourClock: boolean;
  timeZone: string;
}

function readTimeState({ clock, deviceSettings }: DeviceServices): TimeState {
  return {
    now: clock.getCurrentTime(),
    locale: deviceSettings.getLocale(),
    is12HourClock: deviceSettings.is12HourClock(),
    timeZone: deviceSettings.getTimeZone(),
  };
}

export function TimeProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [{ now, locale, is12HourClock, timeZone }, setTimeState] = useState(() =>
    readTimeState(services),
  );
  const dateFormatter = useMemo(
    () => createDateFormatter(locale, { is12HourClock }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Intl captures the device's time zone.
    [locale, is12HourClock, timeZone],
  );

  useEffect(() => {
    const refreshState = (): void => setTimeState(readTimeState(services));
    const unsubscribeFromClock = services.clock.subscribeToMinuteChange(refreshState);
    const unsubscribeFromLifecycle = services.appLifecycle.subscribeToStateChange(refreshState);
    return () => {
      unsubscribeFromClock();
      unsubscribeFromLifecycle();
    };
  }, [services]);

  return (
    <DateFormatterContext value={dateFormatter}>
      <TodayContext value={toCalendarDate(now)}>
        <NowContext value={now}>{children}</NowContext>
      </TodayContext>
    </DateFormatterContext>
  );
}
