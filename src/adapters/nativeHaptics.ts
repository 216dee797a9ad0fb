import * as Haptics from 'expo-haptics';

import type { HapticKind, HapticsService } from '@/services/HapticsService';

const FEEDBACK_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};

export const nativeHaptics: HapticsService = {
  playFeedback(kind) {
    void FEEDBACK_PLAYERS[kind]();
  },
};
