import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { formatWeekTitle, type Week } from '@/domain/calendar/week';
import type { WeekSelection } from '@/hooks/useWeekSelection';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { Touchable } from '@/ui/Touchable';

import { WeekPickerSheet } from './WeekPickerSheet';

const ACCESSIBILITY_ACTIONS = [
  { name: 'previousWeek', label: 'Previous week' },
  { name: 'nextWeek', label: 'Next week' },
];

interface WeekPickerButtonProps {
  selection: WeekSelection;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function WeekPickerButton({
  selection,
  style,
  children,
}: WeekPickerButtonProps): ReactElement {
  const { overview, previousWeek, nextWeek, selectWeek } = selection;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(selectedWeek: Week): void {
    selectWeek(selectedWeek);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`${formatWeekTitle(overview.week)}. Go to week`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={[styles.button, style]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectWeek(nativeEvent.actionName === 'nextWeek' ? nextWeek : previousWeek)
        }
        onPress={() => setIsPickerOpen(true)}
      >
        {children}
      </Touchable>
      {isPickerOpen && (
        <WeekPickerSheet
          title="Go to week"
          selectedWeekId={overview.week.id}
          range={selection}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
