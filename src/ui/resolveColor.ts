import type { Palette, ToneName } from '@/theme/colors';

export type ColorName = 'text' | 'secondaryText' | 'onAccent' | ToneName;

export function resolveColor(palette: Palette, name: ColorName): string {
  if (name === 'text' || name === 'secondaryText' || name === 'onAccent') return palette[name];
  return palette.tones[name].color;
}
