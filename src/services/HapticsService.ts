export type HapticKind = 'selection' | 'success' | 'impact';

export interface HapticsService {
  playFeedback(kind: HapticKind): void;
}
