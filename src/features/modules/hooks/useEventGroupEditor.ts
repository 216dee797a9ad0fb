import CheckIcon from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { EventGroupEditor } from '@/components/modules/EventGroupList';
import { groupByKey } from '@/domain/collections';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useModules } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { showToast } from '@/ui/showToast';
import { correctEventGroup } from '@/use-cases/event-corrections/correctEventGroup';
import {
  correctionStateQuery,
  listEventGroups,
} from '@/use-cases/event-corrections/loadEventGroups';

export function useEventGroupEditor(): EventGroupEditor {
  const state = useDatabaseQuery(correctionStateQuery);
  const feed = useStore(
    useAppContext().timetableSync.store,
    ({ sourceTimetable }) => sourceTimetable?.uncorrected,
  );
  const groups = useMemo(() => {
    const sourceGroups = state ? listEventGroups(state, feed) : [];
    return [...groupByKey(sourceGroups, ({ key }) => key).values()].map(([group]) => group);
  }, [state, feed]);
  const correctAction = useAction(correctEventGroup, {
    onSuccess: () => showToast({ message: 'Timetable updated', icon: CheckIcon }),
  });
  return { groups, modules: useModules(), correctGroup: correctAction.run };
}
