import type { SetupDraft } from '@/domain/setup/setupDraft';
import { useAppContext } from '@/hooks/AppContextProvider';
import { type Action, useAction } from '@/hooks/useAction';
import { completeCorrectedSetup } from '@/use-cases/event-corrections/completeCorrectedSetup';
import { setPlatformSuggested } from '@/use-cases/exams/setPlatformSuggested';

/** Stores the set-up. This Week then suggests connecting a learning platform. */
export function useCompleteSetup(): Action<[SetupDraft]> {
  const context = useAppContext();
  return useAction(completeCorrectedSetup, {
    onSuccess: () => setPlatformSuggested(context, true),
  });
}
