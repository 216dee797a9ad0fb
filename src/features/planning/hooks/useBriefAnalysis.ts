import { useEffect, useMemo, useState } from 'react';

import { analyzeBrief, type BriefAnalysis } from '@/domain/brief-analysis/analyzeBrief';
import { runToCompletion } from '@/domain/computation';
import { isDayBeforeMonth } from '@/domain/text/dateOrder';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/ui/TimeProvider';
import { runInTimeSlices } from '@/use-cases/runInTimeSlices';

/** About seven pages, which take one time slice. */
const MAX_SYNCHRONOUS_TEXT_LENGTH = 20_000;

/** An ordinary brief is analysed during the render. A longer one gives null until it is done. */
export function useBriefAnalysis(briefText: string | null): BriefAnalysis | null {
  const locale = useServices().deviceSettings.getLocale();
  const today = useToday();
  const [dateOptions] = useState(() => ({ today, isMonthFirst: !isDayBeforeMonth(locale) }));
  const synchronousAnalysis = useMemo(() => {
    if (briefText === null || briefText.length > MAX_SYNCHRONOUS_TEXT_LENGTH) return null;
    return runToCompletion(analyzeBrief(briefText, dateOptions));
  }, [briefText, dateOptions]);

  const [result, setResult] = useState<{ text: string; analysis: BriefAnalysis }>();
  const { run: startAnalysis } = useCancellableAction(async (_context, task, text: string) => {
    setResult({ text, analysis: await runInTimeSlices(analyzeBrief(text, dateOptions), task) });
  });
  useEffect(() => {
    if (briefText !== null && !synchronousAnalysis) startAnalysis(briefText);
  }, [briefText, synchronousAnalysis, startAnalysis]);

  return result?.text === briefText ? result.analysis : synchronousAnalysis;
}
