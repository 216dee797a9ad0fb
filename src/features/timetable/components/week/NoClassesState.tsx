import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import ClockIcon from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Week } from '@/domain/calendar/week';
import { useTimetableSyncStatus } from '@/hooks/useTimetableSyncStatus';
import { SPACING } from '@/theme/layout';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

export function NoClassesState({
  week,
  onAddClass,
}: {
  week: Week;
  onAddClass: () => void;
}): ReactElement {
  const { navigateTo } = useAppNavigation();
  const isConnected = useTimetableSyncStatus().lastSyncedAt !== null;
  const needsTimetable = week.isTeaching && !isConnected;
  return (
    <View style={styles.container}>
      <View>
        <EmptyState
          icons={[ClockIcon, CalendarDaysIcon, MapPinIcon]}
          title={week.isTeaching ? 'No classes this week' : 'No teaching this week'}
          message={
            needsTimetable
              ? 'Add your classes, and the right note is always one tap away.'
              : undefined
          }
          action={{ label: 'Add a class', onPress: onAddClass }}
        />
      </View>
      {needsTimetable && (
        <Button
          variant="plain"
          label="Connect a timetable"
          style={styles.connectButton}
          onPress={() => navigateTo('TimetableSettings')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxl },
  connectButton: { alignSelf: 'center', marginTop: -SPACING.lg },
});
