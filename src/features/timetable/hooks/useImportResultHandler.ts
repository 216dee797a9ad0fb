import CheckIcon from 'lucide-react-native/icons/check';

import { countSelectedChanges, type TimetableOffer } from '@/domain/setup/timetableOffer';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { showToast } from '@/ui/showToast';

/** The handler opens the review of a new file's or link's changes, or confirms that none is needed. */
export function useImportResultHandler(
  successMessage = 'Timetable updated',
): (offer: TimetableOffer | null) => void {
  const { navigateTo } = useAppNavigation();
  return (offer) => {
    if (offer && countSelectedChanges(offer) > 0)
      navigateTo('TimetableChanges', { list: 'pending' });
    else if (offer?.hasNewModules) navigateTo('TimetableChanges', { list: 'declined' });
    else showToast({ message: successMessage, icon: CheckIcon });
  };
}
