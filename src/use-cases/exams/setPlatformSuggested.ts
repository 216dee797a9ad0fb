import type { AppContext } from '../AppContext';

export function setPlatformSuggested(
  { assessmentSync }: AppContext,
  isPlatformSuggested: boolean,
): void {
  assessmentSync.store.setState({ isPlatformSuggested });
}
