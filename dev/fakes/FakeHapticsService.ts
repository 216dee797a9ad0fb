import type { HapticKind, HapticsService } from '@/services/HapticsService';

export class FakeHapticsService implements HapticsService {
  readonly playedKinds: HapticKind[] = [];

  playFeedback(kind: HapticKind): void {
    this.playedKinds.push(kind);
  }
}
