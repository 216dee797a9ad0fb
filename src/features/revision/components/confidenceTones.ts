import type { Confidence } from '@/domain/revision/topic';
import type { ToneName } from '@/theme/colors';

export const CONFIDENCE_TONES: Record<Confidence, ToneName> = {
  shaky: 'danger',
  ok: 'ochre',
  solid: 'green',
};
