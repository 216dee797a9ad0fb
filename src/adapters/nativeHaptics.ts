import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticKind, HapticsService } from '@/services/HapticsService';

const IOS_FEEDBACK_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};

/**
 * On Android the functions above drive the vibrator directly, even with touch feedback turned off.
 * These effects follow that setting, and every Android version has them.
 */
const ANDROID_EFFECTS: Record<HapticKind, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Virtual_Key,
  impact: Haptics.AndroidHaptics.Context_Click,
};

export const nativeHaptics: HapticsService = {
  playFeedback(kind) {
    if (Platform.OS === 'android') void Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[kind]);
    else void IOS_FEEDBACK_PLAYERS[kind]();
  },
};
