import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';
import { ANIMATION_DURATION_MS, RADIUS } from '@/theme/layout';

import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './ThemeContext';

const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { palette } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? palette.tones.accent.color : palette.controlBorder },
      ]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { haptics } = useServices();

  function toggleValue(): void {
    haptics.playFeedback('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchIndicator isOn={isOn} />}
      onPress={toggleValue}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 2, borderRadius: RADIUS.full },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: RADIUS.full,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
});
