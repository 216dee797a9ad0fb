import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Returns `shownAt` for `sortTodoItems`. It advances on blur, so rows move while out of sight. */
export function useShownAt(): Date {
  const { clock } = useServices();
  const [shownAt, setShownAt] = useState(() => clock.getCurrentTime());
  useFocusEffect(useCallback(() => () => setShownAt(clock.getCurrentTime()), [clock]));
  return shownAt;
}
