import { useMemo } from 'react';

import type { DateOptions } from '@/domain/brief-analysis/facts/findDeadlines';
import { isDayBeforeMonth } from '@/domain/text/dateOrder';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/ui/TimeProvider';

export function useDateOptions(): DateOptions {
  const locale = useServices().deviceSettings.getLocale();
  const today = useToday();
  return useMemo(() => ({ today, isMonthFirst: !isDayBeforeMonth(locale) }), [today, locale]);
}
