import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarSearchIcon from 'lucide-react-native/icons/calendar-search';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/ui/EmptyState';
import { useTheme } from '@/ui/ThemeContext';

export function ReadingState(): ReactElement {
  const { palette } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-live="polite">
        <EmptyState
          icons={[BookOpenIcon, CalendarSearchIcon, ClockIcon]}
          title="Reading your timetable…"
          message="Finding your modules and terms."
        />
        <ActivityIndicator aria-hidden size="large" color={palette.tones.accent.color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
